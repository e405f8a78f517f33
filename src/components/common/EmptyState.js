import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

/** Explains why there is no content. `children` are the buttons that say what to do next. `isCompact` fits a sheet. */
export function EmptyState({ icon, tone = 'primary', title, message, isCompact, children, style }) {
  const isLargeText = useIsLargeText();
  const isDense = isCompact || isLargeText;
  useAnnouncement(title);
  return (
    <View style={[styles.container, isDense && styles.compactContainer, style]}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 96} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant={isDense ? 'callout' : 'body'} color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={[styles.actions, isCompact && styles.compactActions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
  compactContainer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  texts: { maxWidth: 360, width: '100%', gap: SPACING.sm },
  actions: { maxWidth: 360, width: '100%', gap: SPACING.md, paddingTop: SPACING.sm },
  compactActions: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
