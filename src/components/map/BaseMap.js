import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_DURATION_MS } from '../../config/map/camera';
import { SPACING } from '../../config/theme';
import { useBasemapStyle } from '../../hooks/map/useBasemapStyle';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useNetworkOverlay } from '../../hooks/map/useNetworkOverlay';
import { usePlatform } from '../../hooks/usePlatform';
import { AppText } from '../common';

/**
 * @typedef {object} Overlay A GeoJSON source and its layers, in the terms of the MapLibre style specification.
 * @property {string} id
 * @property {object} data
 * @property {object[]} layers Each without `source`. One with `beforeId` is drawn under that layer.
 * @property {{cluster: true, clusterRadius: number, clusterMaxZoom: number}} [clusterOptions]
 * @property {(feature: object) => void} [onFeaturePress]
 *
 * @typedef {object} MapViewProps The contract of `platform.MapView`.
 * @property {object} mapStyle
 * @property {Overlay[]} overlays From bottom to top. A map keeps the same overlay ids while it is mounted.
 * @property {{bounds?: number[], center?: number[], zoom?: number, padding: object} | null} camera
 *   The map moves whenever this is a new object. Null, which is not allowed at first, leaves it alone.
 * @property {number} cameraDurationMs
 * @property {() => void} [onGestureStart]
 * @property {(view: {center: number[], zoom: number}) => void} [onMoveEnd]
 */

/**
 * The bundled basemap under `overlays`. `label` describes it to a screen reader, and `showsLines` draws every line of
 * the network in its colour.
 */
export function BaseMap({ label, overlays, showsLines = false, padding, style, ...mapViewProps }) {
  const { t } = useTranslation('map');
  const { MapView } = usePlatform();
  const palette = useMapPalette();
  const { mapStyle, isError } = useBasemapStyle();
  const cameraDurationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;

  const networkOverlay = useNetworkOverlay(showsLines);
  const allOverlays = useMemo(() => [networkOverlay, ...overlays], [networkOverlay, overlays]);

  return (
    <View style={[styles.container, { backgroundColor: palette.land }, style]}>
      {mapStyle && (
        <View accessible role="img" aria-label={label} style={styles.container}>
          <View aria-hidden style={styles.container}>
            <MapView mapStyle={mapStyle} overlays={allOverlays} cameraDurationMs={cameraDurationMs} {...mapViewProps} />
          </View>
        </View>
      )}
      <View style={[styles.notice, { bottom: (padding?.bottom ?? 0) + SPACING.xs, backgroundColor: palette.land }]}>
        <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={1}>
          {t(isError ? 'unavailable' : 'attribution')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  notice: {
    position: 'absolute',
    left: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
});
