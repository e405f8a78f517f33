import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { ModalFrame } from './ModalFrame';
import { ModalHeading } from './ModalHeading';

export function Dialog({ isVisible, title, message, onClose, children }) {
  const styles = useStyles();
  return (
    <ModalFrame isVisible={isVisible} label={title} onClose={onClose} style={styles.frame}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ModalHeading title={title} message={message} />
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    marginBottom: SPACING.xxl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
}));
