import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList } from 'react-native-reorderable-list';
import { useDispatch } from 'react-redux';

import { favoriteMoved } from '../../store/favoritesSlice';
import { RowGroup, SectionTitle } from '../common';
import { FavoriteRow } from './FavoriteRow';

/** The list's pan waits for vertical movement, which leaves horizontal movement to the row's swipe. */
const DRAG_ACTIVATION_OFFSETS_DP = [-4, 4];
const INITIAL_ROW_COUNT = 6;
/** A nested list renders all of its rows. Small batches let a tap be handled between two of them. */
const BATCH_ROW_COUNT = 3;

/** The reorderable `favorites` of one `kind`. It must be inside a `ScrollViewContainer`. */
export function FavoriteSection({ kind, favorites, onEdit }) {
  const { t } = useTranslation('favorites');
  const dispatch = useDispatch();
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(DRAG_ACTIVATION_OFFSETS_DP), []);
  if (favorites.length === 0) return null;

  return (
    <>
      <SectionTitle title={t(`sections.${kind}`)} />
      <RowGroup>
        <NestedReorderableList
          data={favorites}
          keyExtractor={(favorite) => favorite.id}
          renderItem={({ item: favorite, index }) => (
            <FavoriteRow favorite={favorite} index={index} count={favorites.length} onEdit={onEdit} />
          )}
          onReorder={({ from, to }) => dispatch(favoriteMoved({ id: favorites[from].id, toIndex: to }))}
          panGesture={panGesture}
          initialNumToRender={INITIAL_ROW_COUNT}
          maxToRenderPerBatch={BATCH_ROW_COUNT}
          scrollEnabled={false}
        />
      </RowGroup>
    </>
  );
}
