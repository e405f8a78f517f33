import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from '../../hooks/departures/useCountdown';
import { useFormat } from '../../hooks/useFormat';
import { AppText, TIME_COLORS, TimeStatus } from '../common';

/**
 * "14 min", "Now" or a clock time, above its status, or before it with `isInline`. In the small size, a time
 * without a day follows its status on one line.
 */
export function DepartureTime({ departure, size = 'large', isInline }) {
  const { t } = useTranslation('departures');
  const { formatDay, formatTime } = useFormat();
  const { expectedAt, status } = departure;
  const { minutes, laterDate } = useCountdown(expectedAt);
  const isSmall = size === 'small';
  const isStatusFirst = isSmall && !isInline && !laterDate;
  const color = TIME_COLORS[status];
  const figureProps = { variant: isSmall ? 'headline' : 'figure', weight: 'bold', color, tabular: true };
  const smallTextProps = { variant: 'caption', weight: 'semiBold', color, maxFontSizeMultiplier: 1.5 };

  return (
    <View style={isInline || isStatusFirst ? styles.inline : styles.stacked}>
      {isStatusFirst && <TimeStatus status={status} hasLiveLabel={false} />}
      {laterDate && <AppText {...smallTextProps}>{formatDay(laterDate)}</AppText>}
      <AppText {...figureProps}>
        <AppText {...figureProps} isStruck={status === 'cancelled'}>
          {minutes === null ? formatTime(expectedAt) : minutes || t('now')}
        </AppText>
        {minutes > 0 && <AppText {...smallTextProps}> {t('minuteUnit')}</AppText>}
      </AppText>
      {!isStatusFirst && <TimeStatus status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
