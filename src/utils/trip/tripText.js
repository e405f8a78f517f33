// Sentences about a trip. `translator` is the value of `useTripTranslator`.
import { isRide } from '../itinerary/legs';

export function getDestinationName(legs, { t }) {
  return legs.at(-1).to.name || t('destination');
}

/** `Bus A` or `Train C3`, which starts a sentence. */
export function getRideName(ride, { t }) {
  return t(`rideName.${ride.mode}`, { line: ride.line.shortName });
}

export function describeDisruption({ kind, legIndex }, legs, translator) {
  const { t, format } = translator;
  const ride = legs[legIndex];
  const values = {
    ride: getRideName(ride, translator),
    from: ride.from.name,
    to: ride.to.name,
    time: format.formatTime(ride.start),
  };
  return { title: t(`disruption.${kind}.title`, values), body: t(`disruption.${kind}.body`, values) };
}

function describeLeaveNotice(legs, translator) {
  const { t, format } = translator;
  const ride = legs.find(isRide);
  return {
    title: t(legs[0] === ride ? 'notice.beAtStop' : 'notice.leave', { time: format.formatTime(legs[0].start) }),
    body: ride
      ? t('notice.firstRide', {
          ride: getRideName(ride, translator),
          stop: ride.from.name,
          time: format.formatTime(ride.start),
        })
      : t('notice.destination', { destination: getDestinationName(legs, translator) }),
  };
}

/** Returns the title and body of `notice`, one of the notices of `guidance`. */
export function describeNotice(notice, { trip, progress, disruption }, translator) {
  const { t, format } = translator;
  // A reminder must not send the rider to a ride that no longer runs.
  const isForCancelledRide = notice.kind === 'leave' && trip.itinerary.legs[disruption?.legIndex]?.cancellation;
  if (notice.kind === 'disruption' || isForCancelledRide)
    return describeDisruption(disruption, trip.itinerary.legs, translator);
  if (notice.kind === 'leave') return describeLeaveNotice(progress.legs, translator);

  const ride = progress.legs[notice.legIndex];
  return {
    title: t('notice.alight'),
    body: t('notice.alightBody', { stop: ride.to.name, time: format.formatTime(ride.end) }),
  };
}
