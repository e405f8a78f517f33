import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText, IconCircle } from '../common';

/** Explains why the sheet has no list. `children` are the buttons that say what to do next. */
export function NearbyNotice({ icon, tone = 'primary', title, message, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.notice}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} size={64} />}
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm },
  texts: { maxWidth: 340, gap: SPACING.xs },
  actions: { alignSelf: 'stretch', gap: SPACING.xs, paddingTop: SPACING.xs },
});
