import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFavoriteActions } from '../../hooks/favorites/useFavoriteActions';
import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { selectFavorites } from '../../store/favoritesSlice';
import {
  buildLineFavorite,
  buildRouteFavorite,
  buildStopFavorite,
  formatRouteLabel,
  isSameFavorite,
} from '../../utils/favorites/favorite';
import { IconButton } from '../common';

function buildFavorite({ stop, line, route }, getPlaceLabel) {
  if (stop) return buildStopFavorite(stop);
  if (line) return buildLineFavorite(line);
  return buildRouteFavorite(route, formatRouteLabel(getPlaceLabel(route.origin), getPlaceLabel(route.destination)));
}

/** The star of a `stop`, a `line` or a `route` (`{origin, destination, modes, lineIds}`). */
export function FavoriteButton({ stop, line, route }) {
  const { t } = useTranslation('favorites');
  const { saveFavorite } = useFavoriteActions();
  const fields = buildFavorite({ stop, line, route }, usePlaceLabel());
  const existingFavorite = useSelector((state) =>
    selectFavorites(state).find((favorite) => isSameFavorite(favorite, fields)),
  );

  return (
    <IconButton
      icon={Star}
      label={existingFavorite ? t('star.saved') : t(`star.${fields.kind}`)}
      color={existingFavorite ? 'warning' : 'text'}
      fill={existingFavorite ? 'accent' : undefined}
      onPress={() => saveFavorite(fields, existingFavorite)}
    />
  );
}
