import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen, ScreenScrollView, TabHeader } from '../../components/common';
import { FavoriteEditor } from '../../components/favorites/FavoriteEditor';
import { FavoriteList } from '../../components/favorites/FavoriteList';
import { NoFavoritesState } from '../../components/favorites/NoFavoritesState';
import { StorageBanner } from '../../components/settings/StorageBanner';
import { selectFavorites } from '../../store/favoritesSlice';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const [editorProps, setEditorProps] = useState(null);
  const favorites = useSelector(selectFavorites);

  return (
    <Screen>
      <TabHeader title={t('tabs.favorites')} />
      {favorites.length > 0 ? (
        <FavoriteList favorites={favorites} onEdit={setEditorProps} />
      ) : (
        <ScreenScrollView>
          <StorageBanner />
          <NoFavoritesState />
        </ScreenScrollView>
      )}
      {editorProps && <FavoriteEditor {...editorProps} onClose={() => setEditorProps(null)} />}
    </Screen>
  );
}
