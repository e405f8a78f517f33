import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { SCROLL_PRESS_DELAY_MS, SPACING } from '../../config/theme';
import { useFavoriteActions } from '../../hooks/favorites/useFavoriteActions';
import { useFavoriteCommands } from '../../hooks/favorites/useFavoriteCommands';
import { useRowDragProps } from '../../hooks/favorites/useListDrag';
import { usePlaceLabel } from '../../hooks/plan/usePlaceLabel';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeFavorite } from '../../utils/favorites/describeFavorite';
import { Card, IconButton } from '../common';
import { DragHandle } from './DragHandle';
import { FavoriteDepartures } from './FavoriteDepartures';
import { FavoriteSummary } from './FavoriteSummary';
import { SwipeToDelete } from './SwipeToDelete';

/** The favorite at `index` among the `count` of its kind. `onEdit` receives the props of `FavoriteEditor`. */
export const FavoriteRow = memo(function FavoriteRow({ favorite, index, count, onEdit }) {
  const { t } = useTranslation('favorites');
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const isDragged = useIsActive();
  const dragProps = useRowDragProps();
  const isDraggable = count > 1;
  const { deleteFavorite } = useFavoriteActions();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const getPlaceLabel = usePlaceLabel();
  const timetable = useTimetable();
  const description = describeFavorite(favorite, { timetable, t, getPlaceLabel });
  // The summary and the departures are separate accessibility elements, which respond to touch as one.
  const pressProps = {
    onPress: () => navigation.navigate(...description.screen),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
    unstable_pressDelay: SCROLL_PRESS_DELAY_MS,
    ...(isDraggable && dragProps),
  };
  const openEditor = (initialStep) => onEdit({ favorite, index, count, initialStep });
  const commands = useFavoriteCommands({ favorite, index, count, onRename: () => openEditor('rename') });

  return (
    <Card style={[styles.card, isDragged && styles.draggedCard]}>
      <SwipeToDelete onDelete={() => deleteFavorite(favorite)}>
        <View style={isPressed && styles.pressed}>
          <View style={styles.header}>
            <FavoriteSummary favorite={favorite} description={description} commands={commands} {...pressProps} />
            <View style={!isLargeText && styles.inlineControls}>
              <IconButton
                icon={Ellipsis}
                variant="plain"
                color="textSecondary"
                label={t('edit', { label: favorite.label })}
                onPress={() => openEditor('menu')}
              />
              {isDraggable && <DragHandle {...dragProps} />}
            </View>
          </View>
          {favorite.kind === 'stop' && timetable && !description.isNoLongerServed && (
            <FavoriteDepartures stopId={favorite.refId} {...pressProps} />
          )}
        </View>
      </SwipeToDelete>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { marginBottom: SPACING.sm, padding: 0, overflow: 'hidden' },
  draggedCard: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.primary, ...shadows.floating },
  pressed: { backgroundColor: colors.pressed },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  inlineControls: { flexDirection: 'row' },
}));
