import CalendarX from 'lucide-react-native/icons/calendar-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../hooks/useTheme';
import { Banner, Button, Card } from '../common';
import { ModeChips } from './ModeChips';
import { PlaceFields } from './PlaceFields';
import { TimeSelector } from './TimeSelector';

/** @param {{form: ReturnType<typeof import('../../hooks/plan/usePlanForm').usePlanForm>}} props */
export function SearchCard({ form }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { search, problemCode } = form;
  return (
    <Card style={styles.card}>
      <PlaceFields
        origin={search.origin}
        destination={search.destination}
        onEdit={form.editPlace}
        onSwap={form.swapPlaces}
      />
      {problemCode === 'sameOriginAndDestination' && (
        <Banner tone="error" title={t('problems.sameOriginAndDestination.title')} />
      )}
      <TimeSelector
        timeMode={search.timeMode}
        time={search.time}
        onTimeModeChange={form.setTimeMode}
        onTimeChange={form.setTime}
      />
      {problemCode === 'noTimetable' && (
        <Banner tone="error" icon={CalendarX} title={t('problems.noTimetable.title')} />
      )}
      <ModeChips modes={search.modes} onChange={form.setModes} />
      <Button
        label={t('search')}
        icon={Search}
        disabled={!isOnline || problemCode !== null}
        onPress={() => form.submitSearch()}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm, ...shadows.floating },
}));
