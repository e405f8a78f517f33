import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText, Card } from '../common';
import { LineBadgeList } from './LineBadgeList';
import { TimelineRow } from './TimelineRow';

/** The stops of one direction, from `listLineStops`, with their connections. */
export function LineStopList({ line, lineStops }) {
  const { t } = useTranslation('lines');
  const { pushScreen } = useAppNavigation();

  function renderStop({ stop, isOccasional, isShortRunEnd }, index) {
    const isFirst = index === 0;
    const isLast = index === lineStops.length - 1;
    const isTerminus = isFirst || isLast || isShortRunEnd;
    const note = (isShortRunEnd && t('stops.someTripsEnd')) || (isOccasional && t('stops.someTrips'));
    const connections = stop.lines.filter((otherLine) => otherLine !== line);
    const connectionNames = connections.map(({ shortName }) => shortName).join(', ');
    const labelParts = [stop.name, note, connectionNames && t('stops.connections', { lines: connectionNames })];
    return (
      <TimelineRow
        key={`${index}:${stop.id}`}
        aria-label={labelParts.filter(Boolean).join(', ')}
        colour={line.colour}
        marker={(isTerminus && 'major') || (isOccasional ? 'occasional' : 'minor')}
        isFirst={isFirst}
        isLast={isLast}
        onPress={() => pushScreen('StopDepartures', { stopId: stop.id })}
      >
        <View style={styles.texts}>
          <AppText variant={isTerminus ? 'headline' : 'body'}>{stop.name}</AppText>
          {note && (
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
        {connections.length > 0 && <LineBadgeList lines={connections} maxCount={3} style={styles.connections} />}
      </TimelineRow>
    );
  }

  return (
    <Card testID="lineStops" style={styles.card}>
      {lineStops.map(renderStop)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.sm, overflow: 'hidden' },
  texts: { flexGrow: 1, flexShrink: 1 },
  connections: { paddingTop: 0 },
});
