import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** A modal layer above the keyboard. The backdrop, Android's back button and VoiceOver's escape call `onClose`. */
export function ModalFrame({ isVisible, label, onClose, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.frame, { paddingTop: top + SPACING.lg }, style]}
      >
        <Pressable role="button" aria-label={t('actions.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
}));
