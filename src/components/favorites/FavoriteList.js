import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useAlertsQuery } from '../../hooks/alerts/useAlertsQuery';
import { useFavoriteDepartures } from '../../hooks/favorites/useFavoriteDepartures';
import { useListDrag } from '../../hooks/favorites/useListDrag';
import { favoriteMoved } from '../../store/favoritesSlice';
import { isLive } from '../../utils/departures/departure';
import { MAX_FAVORITE_COUNT } from '../../utils/favorites/favorite';
import { buildFavoriteRows, resolveDrop } from '../../utils/favorites/favoriteRows';
import { Banner, OfflineBanner, RefreshIndicator, SectionTitle } from '../common';
import { StorageBanner } from '../settings/StorageBanner';
import { TimetableBanner } from '../timetable/TimetableBanner';
import { FavoriteDeparturesContext } from './FavoriteDeparturesContext';
import { FavoriteRow } from './FavoriteRow';

/** A heading and one screen of stops. */
const INITIAL_ROW_COUNT = 6;
/** In screen heights. A dragged row must stay mounted however far the list scrolls. */
const WINDOW_SIZE = 3;
const DRAG_WINDOW_SIZE = 2 * MAX_FAVORITE_COUNT;
/** By default, the rows under a dragged one show through it. */
const OPAQUE_CELL = { opacity: 1 };

/** Every kind of favorite in one virtualised list. `onEdit` receives the props of `FavoriteEditor`. */
export function FavoriteList({ favorites, onEdit }) {
  const { t } = useTranslation('favorites');
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const { departuresByStopId, isError, refresh: refreshDepartures } = useFavoriteDepartures(favorites);
  const { refetch: refreshAlerts } = useAlertsQuery();
  const rows = useMemo(() => buildFavoriteRows(favorites), [favorites]);
  const { isDragging, dragProps } = useListDrag((drop) => dispatch(favoriteMoved(resolveDrop(rows, drop))));
  const hasLiveTimes = Object.values(departuresByStopId).some((departures) => departures?.some(isLive));
  useScrollToTop(listRef);

  function renderRow({ item: { kind, favorite, index, count } }) {
    if (!favorite) return <SectionTitle title={t(`sections.${kind}`)} style={styles.heading} />;
    return <FavoriteRow favorite={favorite} index={index} count={count} onEdit={onEdit} />;
  }

  const banners = (
    <>
      <StorageBanner style={styles.banner} />
      <OfflineBanner hasLiveTimes={hasLiveTimes} style={styles.banner} />
      <TimetableBanner style={styles.banner} />
      {isError && (
        <Banner
          title={t('departuresFailure')}
          action={{ label: t('common:actions.retry'), onPress: refreshDepartures }}
          style={styles.banner}
        />
      )}
    </>
  );

  return (
    <FavoriteDeparturesContext value={departuresByStopId}>
      <ReorderableList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        shouldUpdateActiveItem
        cellAnimations={OPAQUE_CELL}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={isDragging ? DRAG_WINDOW_SIZE : WINDOW_SIZE}
        ListHeaderComponent={banners}
        refreshControl={
          // On Android, dragging a row down would also pull the indicator.
          <RefreshIndicator
            enabled={!isDragging}
            onRefresh={() => Promise.all([refreshDepartures(), refreshAlerts()])}
          />
        }
        contentContainerStyle={styles.content}
        {...dragProps}
      />
    </FavoriteDeparturesContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
  banner: { marginVertical: SPACING.xs },
  heading: { paddingTop: SPACING.sm, marginBottom: SPACING.sm },
});
