import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/**
 * A row, which is a button when it has `onPress`. `subtitle` is a string or an element.
 * With large text, the decorative `icon` is omitted and `value` moves under the title.
 */
export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  hasChevron,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <AppText variant="callout" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;

  const content = (
    <>
      {leading}
      {icon && !isLargeText && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="headline" color={titleColor}>
          {title}
        </AppText>
        {subtitle && typeof subtitle === 'string' ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : (
          subtitle || null
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={16} color="control" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} pressedStyle={styles.pressed} {...props}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
}));
