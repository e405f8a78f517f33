import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { getContrastRatio, getReadableTextColor } from '../../utils/color';
import { AppText } from './AppText';
import { Icon, MODE_ICONS } from './Icon';

const TEXT_VARIANTS = { small: 'caption', medium: 'label', large: 'headline' };
/** A badge with less contrast than this against the surface gets an outline. */
const MIN_EDGE_CONTRAST = 1.4;

/**
 * A line's name in its colours, with the icon of `mode` when that is given.
 *
 * @param {{line: import('../../services/api').components['schemas']['Line'], size?: 'small' | 'medium' | 'large', mode?: 'bus' | 'train'}} props
 */
export function LineBadge({ line, size = 'medium', mode, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textColor = getReadableTextColor(line.colour, line.textColour);
  const needsOutline = getContrastRatio(line.colour, colors.surface) < MIN_EDGE_CONTRAST;
  const borderColor = needsOutline ? `${textColor}33` : line.colour;
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: line.colour, borderColor }, style]}>
      {mode && <Icon icon={MODE_ICONS[mode]} size={15} color={textColor} />}
      <AppText
        aria-label={t('lineName', { name: line.shortName })}
        variant={TEXT_VARIANTS[size]}
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.name, { color: textColor }]}
      >
        {line.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 140,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  small: { minWidth: 28, minHeight: 22, paddingHorizontal: 5, borderRadius: 6 },
  medium: { minWidth: 30, minHeight: 26, paddingHorizontal: 6 },
  large: { minWidth: 44, minHeight: 32, paddingHorizontal: 7 },
  name: { flexShrink: 1 },
});
