import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { HOUR_MS } from '../../config/constants';
import { useFallbackItinerary } from '../../hooks/itinerary/useFallbackItinerary';
import { useFormat } from '../../hooks/useFormat';
import { getMinutesBetween, isRide } from '../../utils/itinerary/legs';
import { getRegionDate, toEpochMs } from '../../utils/regionTime';
import { Banner } from '../common';

/** A fallback after midnight that is nearer than this still belongs to the same evening. */
const OVERNIGHT_MIN_WAIT_MS = 2 * HOUR_MS;

/** Marks a tight or missed transfer, with what missing it costs. Renders nothing for any other transfer. */
export function TransferWarning({ transfer, itinerary, request }) {
  const { t } = useTranslation('itinerary');
  const { formatDuration, formatTime } = useFormat();
  const leg = itinerary.legs[transfer.legIndex];
  const isAtRisk = transfer.isTight || transfer.isMissed;
  // A rider who has missed the transfer reaches the stop after the ride's departure.
  const missedAt = transfer.isMissed ? itinerary.legs[transfer.legIndex - 1].end : leg.start;
  const fallback = useFallbackItinerary(isAtRisk ? request : undefined, leg, missedAt);
  if (!isAtRisk) return null;

  function describeCost() {
    if (fallback === undefined) return undefined;
    if (fallback === null) return t('transfer.noFallback');
    const nextRide = fallback.legs.find(isRide);
    const extraMinutes = getMinutesBetween(itinerary.arriveAt, fallback.arriveAt);
    const arrival =
      extraMinutes > 0
        ? t('transfer.arrivingLater', { duration: formatDuration(extraMinutes) })
        : t('transfer.arrivingNoLater');
    if (!nextRide) return t('transfer.withoutRide', { arrival });
    const isOvernight =
      getRegionDate(nextRide.start) > getRegionDate(leg.start) &&
      toEpochMs(nextRide.start) - toEpochMs(leg.start) > OVERNIGHT_MIN_WAIT_MS;
    return t(isOvernight ? 'transfer.nextDay' : 'transfer.next', { time: formatTime(nextRide.start), arrival });
  }

  return (
    <Banner
      icon={Timer}
      tone={transfer.isMissed ? 'error' : 'warning'}
      title={t(transfer.isMissed ? 'transfer.missed' : 'transfer.tight')}
      message={describeCost()}
    />
  );
}
