import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { favoriteMoved } from '../../store/favoritesSlice';
import { useFavoriteActions } from './useFavoriteActions';

/**
 * Returns the commands of the favorite at `index` among the `count` of its kind. The row's menu and its
 * accessibility actions both list them, so every gesture has an alternative.
 */
export function useFavoriteCommands({ favorite, index, count, onRename }) {
  const { t } = useTranslation('favorites');
  const { deleteFavorite } = useFavoriteActions();
  const dispatch = useDispatch();

  function moveFavorite(toIndex) {
    dispatch(favoriteMoved({ id: favorite.id, toIndex }));
    AccessibilityInfo.announceForAccessibility(t('moved', { label: favorite.label, position: toIndex + 1, count }));
  }

  return [
    { name: 'rename', icon: Pencil, run: onRename },
    index > 0 && { name: 'moveUp', icon: ArrowUp, run: () => moveFavorite(index - 1) },
    index < count - 1 && { name: 'moveDown', icon: ArrowDown, run: () => moveFavorite(index + 1) },
    { name: 'delete', icon: Trash, tone: 'error', run: () => deleteFavorite(favorite) },
  ]
    .filter(Boolean)
    .map((command) => ({ ...command, label: t(`commands.${command.name}`) }));
}
