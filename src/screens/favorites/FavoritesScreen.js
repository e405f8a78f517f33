import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';

import { OfflineBanner, Screen, TabHeader } from '../../components/common';
import { FavoriteDeparturesProvider } from '../../components/favorites/FavoriteDeparturesProvider';
import { FavoriteEditor } from '../../components/favorites/FavoriteEditor';
import { FavoriteSection } from '../../components/favorites/FavoriteSection';
import { NoFavoritesState } from '../../components/favorites/NoFavoritesState';
import { StorageBanner } from '../../components/settings/StorageBanner';
import { TimetableBanner } from '../../components/timetable/TimetableBanner';
import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { selectFavoritesByKind } from '../../store/favoritesSlice';
import { FAVORITE_KINDS } from '../../utils/favorites/favorite';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const [editorProps, setEditorProps] = useState(null);
  const favoritesByKind = useSelector(selectFavoritesByKind);
  const isEmpty = FAVORITE_KINDS.every((kind) => favoritesByKind[kind].length === 0);

  return (
    <Screen>
      <TabHeader title={t('tabs.favorites')} />
      <ScrollViewContainer contentContainerStyle={styles.content}>
        <StorageBanner />
        {!isEmpty && <OfflineBanner />}
        {!isEmpty && <TimetableBanner />}
        {isEmpty && <NoFavoritesState />}
        <FavoriteDeparturesProvider stopFavorites={favoritesByKind.stop}>
          {FAVORITE_KINDS.map((kind) => (
            <FavoriteSection key={kind} kind={kind} favorites={favoritesByKind[kind]} onEdit={setEditorProps} />
          ))}
        </FavoriteDeparturesProvider>
      </ScrollViewContainer>
      {editorProps && <FavoriteEditor {...editorProps} onClose={() => setEditorProps(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
