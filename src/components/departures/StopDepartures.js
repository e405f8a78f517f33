import { useTranslation } from 'react-i18next';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useDepartures } from '../../hooks/departures/useDepartures';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { isLive } from '../../utils/departures/departure';
import { toPlace } from '../../utils/timetable/stopPlace';
import { StopAlertBanners } from '../alerts/StopAlertBanners';
import {
  Button,
  ButtonRow,
  ErrorState,
  OfflineBanner,
  RefreshIndicator,
  ScreenScrollView,
  SkeletonRows,
  ToastClearance,
} from '../common';
import { TimetableBanner } from '../timetable/TimetableBanner';
import { DepartureBoard } from './DepartureBoard';
import { NoDepartures } from './NoDepartures';
import { StopLines } from './StopLines';

/** The content of the Stop departures screen, for a parent stop. */
export function StopDepartures({ stop }) {
  const { t } = useTranslation('departures');
  const styles = useStyles();
  const { openPlan } = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { departuresByStopId, updatedAt, isError, refresh } = useDepartures([stop.id]);
  const departures = departuresByStopId[stop.id];

  function renderDepartures() {
    if (!departures) return isError ? <ErrorState onRetry={refresh} /> : <SkeletonRows />;
    if (departures.length === 0) return <NoDepartures stop={stop} />;
    return <DepartureBoard departures={departures} updatedAt={updatedAt} />;
  }

  const planButtons = (
    <ButtonRow>
      <Button variant="secondary" label={t('fromHere')} onPress={() => openPlan({ origin: toPlace(stop) })} />
      <Button variant="secondary" label={t('goHere')} onPress={() => openPlan({ destination: toPlace(stop) })} />
    </ButtonRow>
  );

  return (
    <>
      <ScreenScrollView refreshControl={<RefreshIndicator onRefresh={refresh} />}>
        <StopLines lines={stop.lines} />
        <OfflineBanner hasLiveTimes={departures?.some(isLive)} />
        <TimetableBanner />
        <StopAlertBanners stopId={stop.id} />
        {renderDepartures()}
        {isLargeText && planButtons}
      </ScreenScrollView>
      {!isLargeText && <ToastClearance style={styles.footer}>{planButtons}</ToastClearance>}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
