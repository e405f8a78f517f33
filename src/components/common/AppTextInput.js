import { TextInput } from 'react-native';

import { FONTS } from '../../config/fonts';
import { TOUCH_TARGET, TYPOGRAPHY } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

/** A TextInput in the app's font and colours, without a frame. */
export function AppTextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
