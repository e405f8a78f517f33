import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AlertCard } from '../../components/alerts/AlertCard';
import { AlertFilters } from '../../components/alerts/AlertFilters';
import { MissingFeedNotice } from '../../components/alerts/MissingFeedNotice';
import { NoAlertsState } from '../../components/alerts/NoAlertsState';
import { StaleAlertsBanner } from '../../components/alerts/StaleAlertsBanner';
import { UnloadedAlertsState } from '../../components/alerts/UnloadedAlertsState';
import { RefreshIndicator, Screen, ScreenScrollView, SectionTitle, TabHeader } from '../../components/common';
import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useCurrentAlerts } from '../../hooks/alerts/useAlerts';
import { usePolledAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { selectFavorites } from '../../store/favoritesSlice';
import { buildAlertRows, filterAlerts, NO_ALERT_FILTER } from '../../utils/alerts/alertList';

const isSectionRow = (row) => typeof row === 'string';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const listRef = useRef(null);
  const [filter, setFilter] = useState(NO_ALERT_FILTER);
  const favorites = useSelector(selectFavorites);
  const timetable = useTimetable();
  const { data, refetch } = usePolledAlertsQuery();
  const alerts = useCurrentAlerts(data);
  const rows = useMemo(
    () => buildAlertRows(filterAlerts(alerts, filter, favorites, timetable)),
    [alerts, filter, favorites, timetable],
  );
  useScrollToTop(listRef);
  const refreshControl = <RefreshIndicator onRefresh={refetch} />;

  return (
    <Screen>
      <TabHeader title={t('common:tabs.alerts')} />
      <AlertFilters filter={filter} onChange={setFilter} style={styles.filters} />
      {rows.length > 0 ? (
        <FlashList
          ref={listRef}
          key={JSON.stringify(filter)}
          data={rows}
          keyExtractor={(row) => (isSectionRow(row) ? row : row.id)}
          getItemType={(row) => (isSectionRow(row) ? 'section' : 'alert')}
          renderItem={({ item: row }) =>
            isSectionRow(row) ? (
              <SectionTitle title={t(`section.${row}`)} style={styles.sectionTitle} />
            ) : (
              <AlertCard alert={row} />
            )
          }
          ListHeaderComponent={<StaleAlertsBanner style={styles.banner} />}
          ListFooterComponent={<MissingFeedNotice networkIds={filter.networkIds} style={styles.notice} />}
          refreshControl={refreshControl}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScreenScrollView refreshControl={refreshControl}>
          <StaleAlertsBanner />
          {data ? (
            <NoAlertsState
              filter={filter}
              hasFavorites={favorites.length > 0}
              onClearFilter={() => setFilter(NO_ALERT_FILTER)}
            />
          ) : (
            <UnloadedAlertsState />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
  sectionTitle: { marginBottom: SPACING.sm },
  filters: { marginBottom: SPACING.sm },
  notice: { marginBottom: SPACING.md },
  banner: { marginVertical: SPACING.xs },
});
