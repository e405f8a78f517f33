import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { usePlatform } from '../../hooks/usePlatform';
import { getLoopMidpointName } from '../../utils/lines/patterns';
import { AppText, Card, IconButton } from '../common';

/** Where a direction's main `pattern` goes. Without `onReverse`, the line has a single direction. */
export function DirectionCard({ pattern, onReverse }) {
  const { t } = useTranslation('lines');
  const { haptics } = usePlatform();
  const { stops } = pattern;
  const midpointName = getLoopMidpointName(pattern);
  const isLoop = midpointName !== null;
  const prefix = t(isLoop ? 'direction.loop' : 'direction.to');
  const destinationName = stops.at(-1).name;
  useChangeAnnouncement(`${prefix} ${destinationName}`);

  function reverseDirection() {
    haptics.select();
    onReverse();
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="headline">
          <AppText variant="callout" color="textSecondary">
            {prefix}
          </AppText>{' '}
          {destinationName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isLoop ? t('direction.via', { name: midpointName }) : t('direction.from', { name: stops[0].name })}
        </AppText>
      </View>
      {onReverse && (
        <IconButton icon={ArrowUpDown} label={t('direction.reverse')} variant="tint" onPress={reverseDirection} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
});
