import { followTrip } from '../../../../dev/testing/followTrip';
import {
  buildItinerary,
  buildRide,
  buildTripStatus,
  buildWalk,
  FIRST_RIDE,
  SECOND_RIDE,
  toTime,
  toTimeText,
  TWO_RIDE_ITINERARY,
} from '../../../../dev/testing/tripFixtures';
import { chooseAlternative, getReplanning, joinAlternative } from '../alternative';
import { applyTripStatus } from '../legTimes';
import { listNotices } from '../notices';

const updateRide = (ride, options) =>
  applyTripStatus(TWO_RIDE_ITINERARY, buildTripStatus(ride, options), toTime('07:00'));

describe('findDisruption', () => {
  test('accepts a delay that leaves exactly minTransferSec', () => {
    expect(followTrip(updateRide(FIRST_RIDE, { delayMin: 3 }), ['08:10']).disruption).toBeNull();
  });

  test('reports a delay that leaves less than minTransferSec', () => {
    const { disruption } = followTrip(updateRide(FIRST_RIDE, { delayMin: 4 }), ['08:10']);
    expect(disruption).toEqual({ kind: 'transfer', legIndex: 3 });
  });

  test('reports a transfer broken by a delay that only the position shows', () => {
    expect(followTrip(TWO_RIDE_ITINERARY, ['08:16', [300, 1000]]).disruption).toMatchObject({ kind: 'transfer' });
  });

  test('drops the warning once the rider is at the connecting stop', () => {
    expect(followTrip(updateRide(FIRST_RIDE, { delayMin: 5 }), ['08:26', [450, 3000]]).disruption).toBeNull();
  });

  test('reports the cancellation of a later ride', () => {
    const { disruption } = followTrip(updateRide(SECOND_RIDE, { isCancelled: true }), ['07:50']);
    expect(disruption).toEqual({ kind: 'cancelled', legIndex: 3 });
  });

  test('ignores the cancellation of a finished ride', () => {
    expect(
      followTrip(updateRide(FIRST_RIDE, { isCancelled: true }), ['08:03', [300, 0]], ['08:24', [450, 3000]]).disruption,
    ).toBeNull();
  });

  test('reports a rider who leaves too late for the first ride', () => {
    expect(followTrip(TWO_RIDE_ITINERARY, ['08:03', [0, 0]]).disruption).toEqual({ kind: 'late', legIndex: 1 });
  });

  test('reports a rider still at the stop more than 5 minutes after a scheduled departure', () => {
    expect(followTrip(TWO_RIDE_ITINERARY, ['08:32', [450, 3000]]).disruption).toEqual({ kind: 'missed', legIndex: 3 });
  });
});

describe('getReplanning', () => {
  const replanTrip = (itinerary, ...observations) =>
    getReplanning({ ...followTrip(itinerary, ...observations), hereLabel: 'Here' });

  test('starts at the end of the current ride, 3 minutes after its live arrival', () => {
    const { keptLegs, origin, time } = replanTrip(updateRide(FIRST_RIDE, { delayMin: 8 }), ['08:20']);
    expect(keptLegs).toHaveLength(2);
    expect(origin).toMatchObject({ label: 'Dugommier', stopId: 'Dugommier' });
    expect(time).toBe(toTime('08:31'));
  });

  test('starts here and now for a rider who has not boarded', () => {
    const replanning = replanTrip(updateRide(SECOND_RIDE, { isCancelled: true }), ['07:55']);
    expect(replanning).toMatchObject({ keptLegs: [], origin: { label: 'Here' }, time: toTime('07:55') });
  });

  test('starts near the planned time for a trip that is hours away', () => {
    expect(replanTrip(updateRide(FIRST_RIDE, { isCancelled: true }), ['05:00']).time).toBe(toTime('07:45'));
  });

  test('ends the current ride one stop earlier when its last stop is skipped', () => {
    const { keptLegs, origin } = replanTrip(updateRide(FIRST_RIDE, { skippedStopIds: ['Dugommier'] }), ['08:07']);
    expect(origin.stopId).toBe('Chancel');
    expect(keptLegs[1]).toMatchObject({ to: { callIndex: 2 }, end: toTimeText('08:15'), cancellation: null });
  });
});

describe('alternatives', () => {
  const keptLegs = TWO_RIDE_ITINERARY.legs.slice(0, 2);
  const buildAlternative = (walkStart, start, end, fields) =>
    buildItinerary([
      buildWalk(['Dugommier', [300, 3000], walkStart], ['Port', [450, 3000], start]),
      buildRide(
        'B',
        [
          ['Port', [450, 3000], start],
          ['Office', [2450, 3300], end],
        ],
        fields,
      ),
    ]);
  const slowBus = buildAlternative('08:38', '08:40', '09:00');

  test('chooses the earliest arrival', () => {
    const fastBus = buildAlternative('08:43', '08:45', '08:55');
    expect(chooseAlternative([slowBus, fastBus], keptLegs)).toBe(fastBus);
  });

  test('skips a ride that needs a reservation', () => {
    const onDemand = buildAlternative('08:28', '08:30', '08:40', { bookingRule: {} });
    expect(chooseAlternative([onDemand, slowBus], keptLegs)).toBe(slowBus);
  });

  test('skips a train that leaves less than 5 minutes after the current ride', () => {
    const train = buildAlternative('08:23', '08:24', '08:30', { mode: 'train' });
    expect(chooseAlternative([train, slowBus], keptLegs)).toBe(slowBus);
  });

  test('joins with a walk that starts on alighting and a monitored transfer', () => {
    const { legs, transfers } = joinAlternative(keptLegs, slowBus);
    expect(legs[2]).toMatchObject({ start: toTimeText('08:20'), end: toTimeText('08:22') });
    expect(legs[3].minTransferSec).toBe(180);
    expect(transfers).toBe(1);
  });
});

describe('listNotices', () => {
  const listKeys = (guidance) => listNotices(guidance).map(({ key }) => key);
  const findNotice = (guidance, key) => listNotices(guidance).find((notice) => notice.key === key);

  test('times the notices 5 minutes before leaving and 2 minutes before each alighting', () => {
    const times = listNotices(followTrip(TWO_RIDE_ITINERARY, ['07:40'])).map(({ time }) => time);
    expect(times).toEqual(['07:55', '08:18', '08:34'].map(toTime));
  });

  test('makes the alighting notice due early when the position nears the stop', () => {
    expect(findNotice(followTrip(TWO_RIDE_ITINERARY, ['08:17:20', [300, 2500]]), 'alight-1').isDue).toBe(true);
  });

  test('postpones the alighting notice while the rider waits for a late bus', () => {
    const notice = findNotice(followTrip(TWO_RIDE_ITINERARY, ['08:09', [300, 0]]), 'alight-1');
    expect(notice).toMatchObject({ time: toTime('08:22'), isDue: false });
  });

  test('has no alighting notice where the rider stays on board', () => {
    const itinerary = buildItinerary([FIRST_RIDE, { ...SECOND_RIDE, isInSeatTransfer: true }]);
    expect(listKeys(followTrip(itinerary, ['08:10']))).toEqual(['alight-1']);
  });

  test('replaces the alighting notice of a cancelled ride with the disruption', () => {
    const guidance = followTrip(updateRide(SECOND_RIDE, { isCancelled: true }), ['08:10']);
    expect(listKeys(guidance)).toEqual(['alight-1', 'cancelled-3']);
  });

  test('has only the leave notice for a trip that is not started', () => {
    expect(listKeys({ ...followTrip(TWO_RIDE_ITINERARY, ['07:40']), isStarted: false })).toEqual(['leave']);
  });
});
