// Sentences about an itinerary. `t` is bound to the `itinerary` namespace, and `format` is the value of `useFormat`.
import { getRegionDate } from '../regionTime';
import { getLegDelayMinutes, getLegMinutes, isRide } from './legs';

export function formatTimeRange({ departAt, arriveAt }, format) {
  return `${format.formatTime(departAt)} – ${format.formatTime(arriveAt)}`;
}

/** `1 transfer · 9 min walk` */
export function describeEffort({ legs, transfers, walkMin }, t) {
  const parts = [];
  if (legs.some(isRide)) parts.push(transfers === 0 ? t('direct') : t('transfers', { count: transfers }));
  if (walkMin > 0) parts.push(t('walkTotal', { minutes: walkMin }));
  return parts.join(' · ');
}

/** `Leave in 11 min`, for the result of `getDepartureStatus`. Null when there is nothing to say. */
export function describeDepartureStatus({ kind, minutes }, t) {
  if (kind === 'none') return null;
  return t(`departure.${kind}`, { count: minutes });
}

/** `Walk 6 min · 430 m`, or `Bus A (Envibus) to Valbonne`. */
export function describeLeg(leg, t, format) {
  if (!isRide(leg)) {
    const duration = format.formatDuration(getLegMinutes(leg));
    return t(`legs.${leg.mode}`, { duration, distance: format.formatDistance(leg.distanceM) });
  }
  const mode = t(`common:modes.${leg.mode}`);
  return t('legs.ride', { mode, line: leg.line.shortName, network: leg.network.name, headsign: leg.headsign });
}

/** `Platform 2` for a train or `Stand B` for a bus. Null when the feed gives none. */
export function describePlatform({ mode, from }, t) {
  return from.platform ? t(`departures:platform.${mode}`, { name: from.platform }) : null;
}

/** The ride's platform, or else `Stop 1432`. Null when the feed gives neither. */
export function describeBoardingPoint(ride, t) {
  const { code } = ride.from;
  return describePlatform(ride, t) ?? (code ? t('stopCode', { code }) : null);
}

/** `Live, 4 min late`, `Cancelled` or `scheduled` */
export function describeRideStatus(leg, t, format) {
  if (leg.cancellation) return t('common:status.cancelled');
  if (!leg.realtime) return t('common:status.scheduled');
  return `${t('common:status.live')}, ${format.formatDelay(getLegDelayMinutes(leg))}`;
}

const joinSpokenParts = (parts) => parts.filter(Boolean).join('; ').replaceAll(' · ', ', ');

/** Every leg with its status, for screen readers. */
export function describeLegs(legs, t, format) {
  const describeLegFully = (leg) =>
    [
      describeLeg(leg, t, format),
      isRide(leg) && describeRideStatus(leg, t, format),
      leg.alertIds.length > 0 && t('hasAlert'),
    ]
      .filter(Boolean)
      .join(', ');
  return joinSpokenParts(legs.map(describeLegFully));
}

/** The whole itinerary as one sentence, for screen readers. */
export function describeItinerary(itinerary, t, format) {
  const overview = t('spokenOverview', {
    departure: format.formatTime(itinerary.departAt),
    arrival: format.formatTime(itinerary.arriveAt),
    duration: format.formatSpokenDuration(itinerary.durationMin),
  });
  return joinSpokenParts([overview, describeEffort(itinerary, t), describeLegs(itinerary.legs, t, format)]);
}

/** The itinerary as plain text, for the share sheet. */
export function buildShareText(itinerary, t, format) {
  const { legs } = itinerary;
  const lastLeg = legs.at(-1);
  const legLines = legs.flatMap((leg) => [
    `${format.formatTime(leg.start)} ${leg.from.name}`,
    `  ${describeLeg(leg, t, format)}`,
    ...(leg.cancellation ? [`  ${t('common:status.cancelled')}`] : []),
    ...(leg.isInSeatTransfer ? [`  ${t('stayOnBoard')}`] : []),
    ...(leg.bookingRule ? [`  ${t('common:booking.required')} ${leg.bookingRule.phoneNumber}`.trimEnd()] : []),
  ]);
  return [
    `${legs[0].from.name} → ${lastLeg.to.name}`,
    `${format.formatDate(getRegionDate(itinerary.departAt))}, ${formatTimeRange(itinerary, format)} (${format.formatDuration(itinerary.durationMin)})`,
    '',
    ...legLines,
    `${format.formatTime(lastLeg.end)} ${lastLeg.to.name}`,
  ].join('\n');
}
