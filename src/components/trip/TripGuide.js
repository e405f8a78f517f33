import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { usePlatform } from '../../hooks/usePlatform';
import { Divider } from '../common';
import { MapPanel } from '../map/MapPanel';
import { DisruptionCard } from './DisruptionCard';
import { TripActions } from './TripActions';
import { TripCaveats } from './TripCaveats';
import { TripHeader } from './TripHeader';
import { TripMap } from './TripMap';
import { TripStep } from './TripStep';

/** Location is read in the foreground only, so the screen stays on while the rider follows it. */
function useKeepAwake(isEnabled) {
  const { keepAwake } = usePlatform();
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [isEnabled, keepAwake]);
}

export function TripGuide({ guidance }) {
  const { progress, disruption } = guidance;
  const [panelHeight, measurePanel] = useLayoutHeight();
  const isLargeText = useIsLargeText();
  const isUnderway = progress.phase !== 'leaving' && progress.phase !== 'arrived';
  useKeepAwake(useIsScreenActive() && isUnderway);

  return (
    <View style={styles.fill}>
      <TripHeader guidance={guidance} />
      <View style={styles.fill}>
        <TripMap guidance={guidance} padding={{ bottom: panelHeight }} />
        <MapPanel onLayout={measurePanel}>
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {disruption && <DisruptionCard guidance={guidance} />}
            <TripStep guidance={guidance} />
            {progress.phase !== 'arrived' && <TripCaveats progress={progress} />}
          </ScrollView>
          {/* With large text the step scrolls, and needs an edge to pass under. */}
          {isLargeText && <Divider style={styles.divider} />}
          <TripActions guidance={guidance} />
        </MapPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginBottom: SPACING.sm },
  fill: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingTop: 20, paddingBottom: SPACING.md },
});
