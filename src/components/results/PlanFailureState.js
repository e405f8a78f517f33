import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getProblemCode, isTimeoutError } from '../../services/apiClient';
import { Button, EmptyState, ErrorState, OfflineBanner } from '../common';
import { ChangeSearchButton } from './ChangeSearchButton';

/** The problems that the rider solves by changing the search. Retrying them would give the same answer. */
const SEARCH_PROBLEM_ICONS = { noTimetable: CalendarX, sameOriginAndDestination: MapPinCheck };

/** Explains why there is no plan response: the phone is offline, or the request ended with `error`. */
export function PlanFailureState({ error, search, onRetry }) {
  const { t } = useTranslation('plan');
  const isOnline = useIsOnline();
  const { openTab } = useAppNavigation();
  const problemCode = getProblemCode(error);
  const getTexts = (key) => ({ title: t(`problems.${key}.title`), message: t(`problems.${key}.message`) });

  if (!isOnline) {
    return (
      <>
        <OfflineBanner />
        <EmptyState icon={WifiOff} tone="warning" {...getTexts('offline')}>
          <Button variant="secondary" label={t('problems.offline.openLines')} onPress={() => openTab('LinesTab')} />
        </EmptyState>
      </>
    );
  }
  if (problemCode in SEARCH_PROBLEM_ICONS) {
    return (
      <EmptyState icon={SEARCH_PROBLEM_ICONS[problemCode]} {...getTexts(problemCode)}>
        <ChangeSearchButton variant="primary" search={search} />
      </EmptyState>
    );
  }
  if (isTimeoutError(error)) return <ErrorState icon={Hourglass} {...getTexts('timeout')} onRetry={onRetry} />;
  return <ErrorState {...getTexts(error.response ? 'refused' : 'unreachable')} onRetry={onRetry} />;
}
