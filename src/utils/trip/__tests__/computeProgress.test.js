import { followTrip } from '../../../../dev/testing/followTrip';
import {
  buildItinerary,
  buildRide,
  buildTripStatus,
  FIRST_RIDE,
  toTime,
  toTimeText,
  TWO_RIDE_ITINERARY,
} from '../../../../dev/testing/tripFixtures';
import { applyTripStatus } from '../legTimes';

/** Summarises progress as `phase legIndex`, with the names of the remaining stops on a ride. */
function summarizeProgress({ progress: { phase, legIndex, remainingStops } }) {
  const stops = phase === 'riding' ? remainingStops.map(({ name }) => name) : [];
  return [phase, legIndex, ...stops].join(' ');
}

const followTwoRideTrip = (...observations) => followTrip(TWO_RIDE_ITINERARY, ...observations);
const updateFirstRide = (options) =>
  applyTripStatus(TWO_RIDE_ITINERARY, buildTripStatus(FIRST_RIDE, options), toTime('07:00'));

describe('without a fix', () => {
  test.each([
    ['07:50', 'leaving 0'],
    ['08:02', 'moving 0'],
    ['08:06', 'riding 1 Trianon Chancel Dugommier'],
    ['08:16', 'riding 1 Dugommier'],
    ['08:21', 'moving 2'],
    ['08:24', 'waiting 3'],
    ['08:32', 'riding 3 Sarrazine'],
    ['08:40', 'arrived 4'],
  ])('at %s the times give "%s"', (clockTime, expected) => {
    expect(summarizeProgress(followTwoRideTrip([clockTime]))).toBe(expected);
  });

  test('follows live times', () => {
    expect(summarizeProgress(followTrip(updateFirstRide({ delayMin: 2 }), ['08:11']))).toContain('Trianon');
  });

  test('does not count a skipped stop', () => {
    const itinerary = updateFirstRide({ skippedStopIds: ['Chancel'] });
    expect(summarizeProgress(followTrip(itinerary, ['08:06']))).toBe('riding 1 Trianon Dugommier');
  });

  test('does not board a cancelled ride', () => {
    expect(summarizeProgress(followTrip(updateFirstRide({ isCancelled: true }), ['08:15']))).toBe('waiting 1');
  });

  test('does not board a ride that left before the rider could reach it', () => {
    expect(summarizeProgress(followTrip(updateFirstRide({ delayMin: 10 }), ['08:35']))).toBe('waiting 3');
  });
});

describe('with fixes', () => {
  test('keeps waiting at the stop after the scheduled departure', () => {
    expect(summarizeProgress(followTwoRideTrip(['08:12', [305, 10]]))).toBe('waiting 1');
  });

  test('recognises a rider who reaches the stop early', () => {
    expect(summarizeProgress(followTwoRideTrip(['07:40', [300, 0]]))).toBe('waiting 1');
  });

  test('moves the arrival by the delay of a bus without live times', () => {
    const { progress } = followTwoRideTrip(['08:14:30', [300, 1000]]);
    expect(progress.legs[1].end).toBe(toTimeText('08:24'));
  });

  test('keeps fresh live times over a small observed delay', () => {
    const itinerary = updateFirstRide({ delayMin: 0, receivedAt: toTimeText('08:11') });
    expect(followTrip(itinerary, ['08:12', [300, 1000]]).progress.legs[1].end).toBe(toTimeText('08:20'));
  });

  test('follows a rider who caught an earlier bus of the line', () => {
    const guidance = followTwoRideTrip(['07:50', [300, 0]], ['07:56', [300, 1200]]);
    expect(summarizeProgress(guidance)).toBe('riding 1 Chancel Dugommier');
  });

  test('does not bring back a passed stop on receiver noise', () => {
    expect(summarizeProgress(followTwoRideTrip(['08:10', [300, 1010]], ['08:10:05', [300, 980]]))).toBe(
      'riding 1 Chancel Dugommier',
    );
  });

  test('matches a train that strays from a line drawn straight between stations', () => {
    const calls = [
      ['Cannes', [0, 0], '08:00'],
      ['Antibes', [8000, 0], '08:10'],
    ];
    const { progress } = followTrip(buildItinerary([buildRide('C4', calls, { mode: 'train' })]), [
      '08:05',
      [4000, 900],
    ]);
    expect(progress).toMatchObject({ isLocated: true, legFraction: expect.closeTo(0.5, 1) });
  });

  test('does not report an arrival to a rider who is at the destination before the trip', () => {
    expect(summarizeProgress(followTwoRideTrip(['07:30', [2450, 3300]]))).toBe('leaving 0');
  });

  test('stays arrived when the rider walks back along the route', () => {
    expect(summarizeProgress(followTwoRideTrip(['08:40', [2450, 3300]], ['08:45', [2450, 3050]]))).toBe('arrived 4');
  });
});

describe('in a tunnel', () => {
  const lastFix = ['08:13', [300, 600]]; // 5 minutes late

  test('continues from the last fix at the pace of the timetable', () => {
    const guidance = followTwoRideTrip(lastFix, ['08:17']);
    expect(summarizeProgress(guidance)).toBe('riding 1 Chancel Dugommier');
    expect(guidance.progress.isLocated).toBe(false);
  });

  test('goes back when the next fix shows that the bus was held', () => {
    const guidance = followTwoRideTrip(lastFix, ['08:17'], ['08:18', [300, 800]]);
    expect(summarizeProgress(guidance)).toBe('riding 1 Trianon Chancel Dugommier');
  });

  test('ignores a fix from cell towers', () => {
    expect(followTwoRideTrip(lastFix, ['08:17', [300, 2900], 800]).progress.isLocated).toBe(false);
  });
});

describe('on a GPS jump', () => {
  const lastFix = ['08:08', [300, 600]];

  test('ignores a fix on the route that the bus cannot have reached', () => {
    expect(summarizeProgress(followTwoRideTrip(lastFix, ['08:08:05', [300, 2900]]))).toBe(
      'riding 1 Trianon Chancel Dugommier',
    );
  });

  test('ignores a fix far behind', () => {
    expect(summarizeProgress(followTwoRideTrip(lastFix, ['08:08:05', [0, 0]]))).toBe(
      'riding 1 Trianon Chancel Dugommier',
    );
  });

  test('ignores a fix off the route', () => {
    expect(followTwoRideTrip(lastFix, ['08:08:05', [-2000, 700]]).progress.anchor.time).toBe(toTime('08:08'));
  });

  test('accepts the next plausible fix', () => {
    const guidance = followTwoRideTrip(lastFix, ['08:08:05', [300, 2900]], ['08:10:30', [300, 1100]]);
    expect(summarizeProgress(guidance)).toBe('riding 1 Chancel Dugommier');
  });
});

describe('on a loop', () => {
  // Up a street, round a block, and down the same street.
  const loop = buildItinerary([
    buildRide('21', [
      ['Gare', [0, 0], '08:00'],
      ['Mairie', [0, 400], '08:02'],
      ['Fourche', [0, 800], '08:04'],
      ['Est', [400, 1200], '08:07'],
      ['Ouest', [-400, 1200], '08:10'],
      ['Fourche', [0, 800], '08:13'],
      ['Mairie', [0, 400], '08:15'],
      ['Gare', [0, 0], '08:17'],
    ]),
  ]);
  const countStops = (...observations) => followTrip(loop, ...observations).progress.remainingStops.length;

  test('does not take the first stop for the last', () => {
    expect(summarizeProgress(followTrip(loop, ['07:59', [0, 0]]))).toBe('waiting 0');
  });

  test('picks the outward pass on the way out', () => {
    expect(countStops(['08:00', [0, 0]], ['08:03', [5, 600]])).toBe(6);
  });

  test('picks the return pass on the way back', () => {
    expect(countStops(['08:10', [-400, 1200]], ['08:14', [5, 600]])).toBe(2);
  });

  test('stays on the outward pass when the bus is as late as the whole loop', () => {
    expect(countStops(['08:11', [0, 0]], ['08:14', [0, 600]])).toBe(6);
  });
});
