import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useFavoriteAlertSeverity } from '../../hooks/favorites/useFavoriteAlertSeverity';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SeverityIcon } from '../alerts/SeverityIcon';
import { AppText, IconCircle, LineBadge, MODE_ICONS } from '../common';

/** The button that opens a favorite. `description` is the result of `describeFavorite`. */
export function FavoriteSummary({ favorite, description, commands, ...pressProps }) {
  const { t } = useTranslation('favorites');
  const isLargeText = useIsLargeText();
  const severity = useFavoriteAlertSeverity(favorite);
  const { line, mode, details, isNoLongerServed } = description;

  const subtitles = isNoLongerServed ? [t('noLongerServed')] : details.filter(Boolean);
  const spokenParts = [
    favorite.label,
    line && t('common:lineName', { name: line.shortName }),
    ...subtitles,
    severity && t(`alerts:severityLabel.${severity}`),
  ];

  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={commands.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => commands.find(({ name }) => name === nativeEvent.actionName)?.run()}
      style={styles.summary}
      {...pressProps}
    >
      <View style={[styles.identity, isLargeText && styles.stackedIdentity]}>
        {line && <LineBadge line={line} size="large" />}
        {!line && !isLargeText && (
          <IconCircle icon={mode ? MODE_ICONS[mode] : Route} tone={isNoLongerServed ? 'neutral' : 'primary'} />
        )}
        <View style={styles.texts}>
          <AppText variant="headline">{favorite.label}</AppText>
          {subtitles.map((subtitle) => (
            <AppText
              key={subtitle}
              numberOfLines={isLargeText ? undefined : 2}
              variant="caption"
              color={isNoLongerServed ? 'warning' : 'textSecondary'}
            >
              {subtitle}
            </AppText>
          ))}
        </View>
      </View>
      {severity && <SeverityIcon severity={severity} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: 10,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedIdentity: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs },
  texts: { flexShrink: 1, maxWidth: '100%', gap: 1 },
});
