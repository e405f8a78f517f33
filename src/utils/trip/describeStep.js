import { MINUTE_MS } from '../../config/constants';
import { getCountdownMinutes } from '../departures/countdown';
import { describePlatform } from '../itinerary/itineraryText';
import { countRideStops, isNamedAfterNetwork, isRide } from '../itinerary/legs';
import { getRegionDate, toEpochMs } from '../regionTime';
import { getDestinationName, getRideName } from './tripText';

/**
 * @typedef {object} Step What the rider must do now.
 * @property {string} title
 * @property {{icon: string, title: string, subtitle?: string, time?: string}[]} details `icon` is a leg mode or `stop`.
 * @property {object} [ride] The ride that the rider is on, or is heading for.
 * @property {number} [fraction] Progress through the leg.
 */

/** Formats a countdown with the `now`, `in` or `at` key under `keyPrefix`. */
function describeCountdown(keyPrefix, time, now, values, { t, format }) {
  const minutes = getCountdownMinutes(toEpochMs(time), now);
  if (minutes === 0) return t(`${keyPrefix}.now`, values);
  if (minutes !== null) return t(`${keyPrefix}.in`, { ...values, duration: format.formatDuration(minutes) });

  const date = getRegionDate(time);
  const clockTime = format.formatTime(time);
  return date === getRegionDate(now)
    ? t(`${keyPrefix}.at`, { ...values, time: clockTime })
    : t('step.laterDay', { day: format.formatDay(date), time: clockTime });
}

function describeDeparturePoint(ride, { t }) {
  return [!isNamedAfterNetwork(ride) && ride.network.name, ride.from.name, describePlatform(ride, t)]
    .filter(Boolean)
    .join(' · ');
}

function listRideDetails(ride, translator) {
  if (!ride) return [];
  return [
    {
      icon: ride.mode,
      title: translator.t('step.ride', { ride: getRideName(ride, translator), headsign: ride.headsign }),
      subtitle: describeDeparturePoint(ride, translator),
      time: ride.start,
    },
  ];
}

/** A station is often named after its town, and "Walk to Cannes" would mislead a rider who is in Cannes. */
function describeMove(leg, nextRide, { t }) {
  const isToStation = nextRide?.mode === 'train' && nextRide.fromStopId === leg.toStopId;
  return isToStation
    ? t(`step.toStation.${leg.mode}`)
    : t(`step.${leg.mode}`, { place: leg.to.name || t('destination') });
}

function describeLeaving({ leg, nextRide, now }, translator) {
  const subtitle = translator.format.formatDistance(leg.distanceM);
  return {
    title: describeCountdown('step.leave', leg.start, now, {}, translator),
    details: [
      { icon: leg.mode, title: describeMove(leg, nextRide, translator), subtitle, time: leg.start },
      ...listRideDetails(nextRide, translator),
    ],
    ride: nextRide,
  };
}

function describeMoving({ leg, nextRide, progress, now }, translator) {
  const { t, format } = translator;
  const minutes = Math.max(1, Math.ceil((toEpochMs(leg.end) - now) / MINUTE_MS));
  // The leg's own distance allows for detours where its geometry is a straight line.
  const distance = format.formatDistance(leg.distanceM * (1 - progress.legFraction));
  return {
    title: describeMove(leg, nextRide, translator),
    details: [
      {
        icon: leg.mode,
        title: t('step.distanceLeft', { distance }),
        subtitle: t('step.about', { duration: format.formatDuration(minutes) }),
        time: leg.end,
      },
      ...listRideDetails(nextRide, translator),
    ],
    ride: nextRide,
    fraction: progress.legFraction,
  };
}

function describeWaiting({ plannedLeg: ride, now }, translator) {
  const { t } = translator;
  const title = describeCountdown('step.wait', ride.start, now, { ride: getRideName(ride, translator) }, translator);
  const alighting = {
    icon: 'stop',
    title: t('step.getOffAt', { stop: ride.to.name }),
    subtitle: t('itinerary:stopCount', { count: countRideStops(ride) }),
    time: ride.end,
  };
  return { title, details: [...listRideDetails(ride, translator), alighting], ride };
}

function describeRiding({ leg, nextRide, progress: { remainingStops, legFraction } }, translator) {
  const { t } = translator;
  const stopCount = remainingStops.length;
  const staysOnBoard = nextRide?.isInSeatTransfer;
  const [nextStop] = remainingStops;
  const subtitleKey = { 1: 'step.yourStop', 2: 'step.thenYourStop' }[stopCount] ?? 'step.getOffAt';
  return {
    title: staysOnBoard ? t('step.stayOnBoard') : t('step.getOff', { count: stopCount }),
    details: [
      {
        icon: 'stop',
        title: t('step.nextStop', { stop: nextStop.name }),
        subtitle: t(staysOnBoard ? 'step.continues' : subtitleKey, { stop: leg.to.name }),
        time: nextStop.time,
      },
      ...listRideDetails(nextRide, translator),
    ],
    ride: leg,
    fraction: legFraction,
  };
}

function describeArrived({ progress: { legs } }, translator) {
  return {
    title: translator.t('step.arrived'),
    details: [{ icon: 'stop', title: getDestinationName(legs, translator), time: legs.at(-1).end }],
    fraction: 1,
  };
}

const DESCRIBERS = {
  leaving: describeLeaving,
  moving: describeMoving,
  waiting: describeWaiting,
  riding: describeRiding,
  arrived: describeArrived,
};

/**
 * @param {import('./guidance').Guidance} guidance
 * @returns {Step}
 */
export function describeStep({ trip, progress, now }, translator) {
  const { legs, legIndex, phase } = progress;
  const context = {
    leg: legs[legIndex],
    plannedLeg: trip.itinerary.legs[legIndex],
    nextRide: legs.slice(legIndex + 1).find(isRide),
    progress,
    now,
  };
  return DESCRIBERS[phase](context, translator);
}
