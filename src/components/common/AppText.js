import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../../config/fonts';
import { TYPOGRAPHY } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

const MAX_FONT_SCALE = 2;
/** Headings start large, so they grow less, as in the system's own apps. */
const MAX_FONT_SCALES_BY_VARIANT = { largeTitle: 1.3, figure: 1.6, title: 1.7 };

/** All text in the app. `color` is a colour token, `variant` a key of TYPOGRAPHY and `weight` a key of FONTS. */
export function AppText({ variant = 'body', color = 'text', weight, align, tabular, isStruck, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
