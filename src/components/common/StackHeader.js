import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

const MAX_TITLE_FONT_SCALE = 1.3;

/**
 * The header of a pushed screen. `title` is a string, or an array of smaller lines that are each truncated on their own.
 * `titleLabel` replaces it for screen readers.
 */
export function StackHeader({ title, titleLabel, subtitle, leading, actions }) {
  return (
    <HeaderBar>
      <BackButton />
      {leading}
      <View style={styles.titles}>
        {Array.isArray(title) ? (
          <View accessible role="heading" aria-label={titleLabel}>
            {title.map((line) => (
              <AppText key={line} variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                {line}
              </AppText>
            ))}
          </View>
        ) : (
          <AppText
            role="heading"
            aria-label={titleLabel}
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
