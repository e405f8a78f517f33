import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText, Icon } from '../common';

const DELETE_THRESHOLD_DP = 96;
const FAST_SPRING = { mass: 0.5, stiffness: 900 };

/** Calls `onDelete` once the row has been swiped off to the left. A shorter swipe springs back. */
export function SwipeToDelete({ onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD_DP}
      overshootRight={false}
      animationOptions={FAST_SPRING}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.underlay}>
          <View style={styles.hint}>
            <Icon icon={Trash} color="onError" />
            <AppText variant="caption" weight="semiBold" color="onError" maxFontSizeMultiplier={1.3}>
              {t('actions.delete')}
            </AppText>
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.md,
    backgroundColor: colors.error,
  },
  hint: { minWidth: 64, alignItems: 'center', gap: 2 },
}));
