// Each function returns props for `Tag`. `t` is bound to the `itinerary` namespace.
import Accessibility from 'lucide-react-native/icons/accessibility';
import Moon from 'lucide-react-native/icons/moon';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';

import { describeDepartureStatus } from '../../utils/itinerary/itineraryText';
import { isRide, listTransfers } from '../../utils/itinerary/legs';

const DEPARTURE_TONES = { upcoming: 'accent', late: 'warning', departed: 'neutral' };
const ACCESS_TONES = { yes: 'primary', no: 'error', unknown: 'warning' };

/** Returns the tag for the result of `getDepartureStatus`, or null. */
export function getDepartureTag(status, t) {
  const label = describeDepartureStatus(status, t);
  return label && { label, tone: DEPARTURE_TONES[status.kind] };
}

/** Returns the tag for a stop's access, or null. Unknown access, the usual case, matters only in a step-free search. */
export function getAccessTag({ wheelchair }, { isStepFreeSearch }, t) {
  if (!wheelchair || (wheelchair === 'unknown' && !isStepFreeSearch)) return null;
  return {
    label: t(`common:access.${wheelchair}`),
    tone: ACCESS_TONES[wheelchair],
    icon: Accessibility,
    isIconOnly: wheelchair === 'yes',
  };
}

export function getLastOfDayTag(t) {
  return { label: t('lastOfDay'), tone: 'warning', icon: Moon };
}

function getTransferTag(transfers, t) {
  if (transfers.some(({ isMissed }) => isMissed)) return { label: t('transfer.missed'), tone: 'error', icon: Timer };
  return transfers.some(({ isTight }) => isTight) && { label: t('transfer.tight'), tone: 'neutral', icon: Timer };
}

/** Lists what a rider should know before choosing an itinerary. */
export function listConditionTags({ legs }, { isStepFreeSearch }, t) {
  const rides = legs.filter(isRide);
  const hasUnknownAccess = rides.some(({ from, to }) => from.wheelchair !== 'yes' || to.wheelchair !== 'yes');
  return [
    rides.some((leg) => leg.bookingRule) && { label: t('common:booking.required'), tone: 'warning', icon: Phone },
    isStepFreeSearch && hasUnknownAccess && getAccessTag({ wheelchair: 'unknown' }, { isStepFreeSearch }, t),
    getTransferTag(listTransfers(legs), t),
    rides.some((leg) => leg.isLastOfDay) && getLastOfDayTag(t),
  ].filter(Boolean);
}
