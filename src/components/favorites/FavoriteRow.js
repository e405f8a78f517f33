import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useFavoriteActions } from '../../hooks/favorites/useFavoriteActions';
import { useFavoriteCommands } from '../../hooks/favorites/useFavoriteCommands';
import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeFavorite } from '../../utils/favorites/describeFavorite';
import { Divider, IconButton } from '../common';
import { DragHandle } from './DragHandle';
import { FavoriteDepartures } from './FavoriteDepartures';
import { FavoriteSummary } from './FavoriteSummary';
import { SwipeToDelete } from './SwipeToDelete';

/** The favorite at `index` among the `count` of its kind. `onEdit` receives the props of `FavoriteEditor`. */
export const FavoriteRow = memo(function FavoriteRow({ favorite, index, count, onEdit }) {
  const { t } = useTranslation('favorites');
  const { deleteFavorite } = useFavoriteActions();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const getPlaceLabel = usePlaceLabel();
  const timetable = useTimetable();
  const description = describeFavorite(favorite, { timetable, t, getPlaceLabel });
  const openFavorite = () => navigation.navigate(...description.screen);
  const openEditor = (initialStep) => onEdit({ favorite, index, count, initialStep });
  const commands = useFavoriteCommands({ favorite, index, count, onRename: () => openEditor('rename') });

  return (
    <SwipeToDelete onDelete={() => deleteFavorite(favorite)}>
      {index > 0 && <Divider />}
      <View style={styles.header}>
        <FavoriteSummary favorite={favorite} description={description} commands={commands} onPress={openFavorite} />
        <View style={!isLargeText && styles.inlineControls}>
          <IconButton
            icon={Ellipsis}
            variant="plain"
            color="textSecondary"
            label={t('edit', { label: favorite.label })}
            onPress={() => openEditor('menu')}
          />
          {count > 1 && <DragHandle />}
        </View>
      </View>
      {favorite.kind === 'stop' && timetable && !description.isNoLongerServed && (
        <FavoriteDepartures stopId={favorite.refId} onPress={openFavorite} />
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  inlineControls: { flexDirection: 'row' },
});
