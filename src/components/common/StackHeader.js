import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

/** The header of a pushed screen. `titleLabel` replaces `title` for screen readers. */
export function StackHeader({ title, titleLabel, subtitle, leading, actions }) {
  return (
    <HeaderBar>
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
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
