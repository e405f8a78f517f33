import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '../../config/theme';
import { useLocation } from '../../hooks/location/useLocation';
import { useTimetableStatus } from '../../hooks/timetable/useTimetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, EmptyState, RetryButton, SkeletonRows } from '../common';
import { NearbyList } from './NearbyList';

/** The sheet's content for each status of `surroundings`, which comes from `useSurroundings`. */
export function NearbyContent({ surroundings, onPlacePress, onSearchPress }) {
  const { status, places, distantStop, retryFix } = surroundings;
  const { t } = useTranslation('nearby');
  const { requestPosition, openSettings } = useLocation();
  const { openTab } = useAppNavigation();
  const { phase: timetablePhase } = useTimetableStatus();

  if (status === 'ready') return <NearbyList places={places} distantStop={distantStop} onPlacePress={onPlacePress} />;
  // The timetable banner above explains a failed download.
  if (status === 'noTimetable' && timetablePhase === 'idle') return null;
  if (status === 'loading' || status === 'noTimetable') return <SkeletonRows count={4} style={styles.skeleton} />;

  const settingsButton = <Button label={t('common:actions.openSettings')} onPress={openSettings} />;
  const { icon, button } = {
    notAsked: { icon: LocateFixed, button: <Button label={t('notAsked.action')} onPress={requestPosition} /> },
    denied: { icon: LocateOff, button: settingsButton },
    off: { icon: LocateOff, button: settingsButton },
    noFix: { icon: SatelliteDish, button: <RetryButton onPress={retryFix} /> },
    outside: { icon: MapPinOff, button: <Button label={t('outside.action')} onPress={() => openTab('PlanTab')} /> },
  }[status];

  return (
    <EmptyState
      isCompact
      icon={icon}
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
      style={styles.notice}
    >
      {button}
      <Button label={t('searchByName')} variant="text" onPress={onSearchPress} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING },
  skeleton: { boxShadow: [] },
});
