import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner, TabHeader, useToast } from '../../components/common';
import { BackdropMap } from '../../components/map/BackdropMap';
import { RecentSearches } from '../../components/plan/RecentSearches';
import { SampleDataNotice } from '../../components/plan/SampleDataNotice';
import { SavedPlaceShortcuts } from '../../components/plan/SavedPlaceShortcuts';
import { SearchCard } from '../../components/plan/SearchCard';
import { TimetableBanner } from '../../components/timetable/TimetableBanner';
import { RADIUS, SCREEN_PADDING, SPACING } from '../../config/theme';
import { usePlanForm } from '../../hooks/plan/usePlanForm';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { createThemedStyles } from '../../hooks/useTheme';

/** The height of the bottom panel that shows before scrolling, on a screen tall enough. */
const PANEL_PEEK_HEIGHT = 200;

/** One scroll view holds the form over the map, then the panel, so that any screen and text size fits. */
export function PlanScreen() {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const showToast = useToast();
  const form = usePlanForm();
  const [screenHeight, onScreenLayout] = useLayoutHeight();
  const [formHeight, onFormLayout] = useLayoutHeight();

  // The form, which also states the problem, can be scrolled out of view.
  function submitShortcut(places) {
    const problemCode = form.submitSearch(places);
    if (problemCode) showToast({ message: t(`problems.${problemCode}.title`) });
  }

  return (
    <View style={styles.screen} onLayout={onScreenLayout}>
      <ScrollView bounces={false} showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View style={{ minHeight: Math.max(0, screenHeight - PANEL_PEEK_HEIGHT + RADIUS.sheet) }}>
          <BackdropMap
            origin={form.search.origin}
            destination={form.search.destination}
            padding={{ top: formHeight, bottom: RADIUS.sheet }}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.form, { paddingTop: topInset }]} onLayout={onFormLayout}>
            <TabHeader title={t('common:tabs.plan')} />
            <View style={styles.cards}>
              <SearchCard form={form} />
              <OfflineBanner message={t('offlineMessage')} />
              <TimetableBanner />
            </View>
          </View>
          <SampleDataNotice style={styles.sampleNotice} />
        </View>
        <View style={styles.panel}>
          <SavedPlaceShortcuts onSelect={(destination) => submitShortcut({ destination })} onEdit={form.editPlace} />
          <RecentSearches onSelect={submitShortcut} />
        </View>
      </ScrollView>
      <View style={[styles.statusBarBackground, { height: topInset }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  // The margin keeps the panel's overlap, the attribution and the sample notice clear of the form.
  form: { pointerEvents: 'box-none', marginBottom: RADIUS.sheet + SPACING.xxl },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xs },
  sampleNotice: { position: 'absolute', right: SCREEN_PADDING, bottom: RADIUS.sheet + SPACING.xs },
  panel: {
    flexGrow: 1,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  statusBarBackground: { position: 'absolute', left: 0, right: 0, opacity: 0.7, backgroundColor: colors.background },
}));
