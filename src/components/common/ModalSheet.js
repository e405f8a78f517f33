import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { ModalFrame } from './ModalFrame';
import { ModalHeading } from './ModalHeading';

/** A modal panel at the bottom of the screen. `children` span its full width, as ListRows expect. */
export function ModalSheet({ isVisible, title, message, onClose, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalFrame isVisible={isVisible} label={title} onClose={onClose} style={styles.frame}>
      <View style={styles.sheet}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}>
          <ModalHeading title={title} message={message} style={styles.heading} />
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
}));
