import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

/** The header of a pushed screen. `titleLabel` replaces `title` for screen readers. */
export function StackHeader({ title, titleLabel, subtitle, leading, actions }) {
  return (
    <View style={styles.header}>
      <BackButton />
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" aria-label={titleLabel} variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
