import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../components/common';
import { addFavorite, insertFavorite, removeFavorite } from '../../store/favoritesSlice';
import { MAX_FAVORITE_COUNT } from '../../utils/favorites/favorite';
import { usePlatform } from '../usePlatform';

/** Adds and deletes favorites, and reports each outcome in a toast. */
export function useFavoriteActions() {
  const { t } = useTranslation('favorites');
  const { haptics } = usePlatform();
  const dispatch = useDispatch();
  const showToast = useToast();

  return useMemo(() => {
    function showOutcome(outcome, action) {
      if (outcome === 'added') haptics.confirm();
      else haptics.warn();
      showToast({ message: t(`toast.${outcome}`, { limit: MAX_FAVORITE_COUNT }), action });
    }

    function deleteFavorite(favorite) {
      const index = dispatch(removeFavorite(favorite.id));
      function restoreFavorite() {
        const outcome = dispatch(insertFavorite(favorite, index));
        if (outcome !== 'added') showOutcome(outcome);
      }
      haptics.select();
      showToast({
        message: t('toast.deleted', { label: favorite.label }),
        action: { label: t('common:actions.undo'), onPress: restoreFavorite },
      });
    }

    /** `existingFavorite` is the favorite that `fields` duplicates, if any. The toast offers to delete it. */
    function saveFavorite(fields, existingFavorite) {
      const action = existingFavorite && { label: t('toast.remove'), onPress: () => deleteFavorite(existingFavorite) };
      showOutcome(dispatch(addFavorite(fields)), action);
    }

    return { saveFavorite, deleteFavorite };
  }, [dispatch, haptics, showToast, t]);
}
