import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { ModalFrame } from './ModalFrame';
import { ModalHeading } from './ModalHeading';

/** A modal panel at the bottom of the screen. `children` span its full width, as ListRows expect. */
export function ModalSheet({ isVisible, title, message, onClose, children }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalFrame isVisible={isVisible} label={title} onClose={onClose} style={styles.frame}>
      <View style={styles.sheet}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}>
          <ModalHeading
            title={title}
            message={message}
            style={[styles.heading, isLargeText && styles.dividedHeading]}
          />
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '92%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  // With large text, rows have no icon and are as large as the title.
  dividedHeading: {
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
