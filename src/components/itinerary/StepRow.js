import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText, Icon, Tag, TimeStatus, Touchable } from '../common';
import { StepRail } from './StepRail';
import { TagRow } from './TagRow';

/** `10:00` or `10:00 AM` in the region. */
const WIDEST_TIME = '2026-01-01T10:00:00+01:00';

/**
 * One row of the timeline. Everything but `children`, its controls and notices, is read out as one sentence, in which
 * `descriptions` stand for `status` and `summary`.
 * `scheduledTime` is shown struck through when a delay has replaced it.
 */
export function StepRow({
  time,
  scheduledTime,
  name,
  accessTag,
  status,
  rail,
  summary,
  tags = [],
  descriptions,
  onPress,
  children,
}) {
  const { t } = useTranslation('itinerary');
  const { formatTime } = useFormat();
  const isLargeText = useIsLargeText();
  const sentence = [formatTime(time), name, accessTag?.label, ...descriptions, ...tags.map((tag) => tag?.label)]
    .filter(Boolean)
    .join(', ');
  const hasAccessIcon = accessTag?.isIconOnly && !isLargeText;
  const Heading = onPress ? Touchable : View;
  const headingProps = onPress
    ? { onPress, accessibilityHint: t('showOnMap'), style: [styles.heading, styles.target] }
    : { accessible: true, role: 'group', style: styles.heading };

  const times = (
    <View aria-hidden style={isLargeText ? styles.inlineTimes : styles.timeColumn}>
      <AppText variant="label" tabular style={styles.time}>
        {formatTime(time)}
      </AppText>
      {scheduledTime && (
        <AppText variant="caption" color="textSecondary" tabular isStruck>
          {formatTime(scheduledTime)}
        </AppText>
      )}
      {/* The widest possible time gives every row the same column width, in any format and text size. */}
      {!isLargeText && (
        <AppText variant="label" tabular style={styles.widthSample}>
          {formatTime(WIDEST_TIME)}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && times}
      <StepRail {...rail} />
      <View style={[styles.content, rail.kind !== 'arrival' && styles.spacedContent]}>
        <Heading aria-label={sentence} {...headingProps}>
          {isLargeText && times}
          <View style={styles.place}>
            <View style={styles.nameRow}>
              <AppText variant="headline" style={styles.name}>
                {name}
              </AppText>
              {hasAccessIcon && <Icon icon={accessTag.icon} size={16} color={accessTag.tone} />}
            </View>
            {accessTag && !hasAccessIcon && <Tag {...accessTag} />}
            {status && (
              <View style={isLargeText ? styles.stackedStatus : styles.status}>
                <TimeStatus status={status} />
              </View>
            )}
          </View>
          {summary}
          <TagRow tags={tags} />
        </Heading>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  timeColumn: { alignItems: 'flex-start' },
  inlineTimes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  time: { paddingTop: 2 },
  widthSample: { height: 0, opacity: 0 },
  content: { flex: 1, gap: SPACING.sm },
  spacedContent: { paddingBottom: SPACING.md },
  place: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  nameRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  status: { marginLeft: 'auto' },
  stackedStatus: { width: '100%' },
  heading: { gap: SPACING.xs },
  target: { minHeight: TOUCH_TARGET },
});
