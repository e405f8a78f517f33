import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { ModalFrame } from './ModalFrame';
import { ModalHeading } from './ModalHeading';

/** `children` are its buttons. They stay in view while a long message scrolls. */
export function Dialog({ isVisible, title, message, onClose, children }) {
  const styles = useStyles();
  return (
    <ModalFrame isVisible={isVisible} label={title} onClose={onClose} style={styles.frame}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <ModalHeading title={title} message={message} />
        </ScrollView>
        <View style={styles.actions}>{children}</View>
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
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
}));
