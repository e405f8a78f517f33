import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, useToast } from '../../components/common';
import { BaseMap } from '../../components/map/BaseMap';
import { CenterPin } from '../../components/map/CenterPin';
import { ChosenPointPanel } from '../../components/map/ChosenPointPanel';
import { RecenterButton } from '../../components/map/RecenterButton';
import { OVERVIEW_CENTER, OVERVIEW_ZOOM, STREET_ZOOM } from '../../config/map/camera';
import { RADIUS, SCREEN_PADDING, SPACING } from '../../config/theme';
import { useLocation } from '../../hooks/location/useLocation';
import { useMapPalette } from '../../hooks/map/useMapPalette';
import { useRiderOverlay } from '../../hooks/map/useRiderOverlay';
import { usePlaceSelection } from '../../hooks/plan/usePlaceSelection';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { measureDistanceToBoundsM } from '../../utils/geo/distance';
import { toLonLat } from '../../utils/geo/geometry';
import { createStopLandmarkOverlay } from '../../utils/map/stopOverlays';

// Without padding, the centre that the map reports is the centre of its view, where the pin is.
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** The map continues behind the panel's rounded corners. */
const PANEL_OVERLAP = RADIUS.sheet;

const createCamera = (point, zoom) => ({ center: toLonLat(point), zoom, padding: NO_PADDING });

export function ChooseOnMapScreen() {
  const { t } = useTranslation('map');
  const selectPlace = usePlaceSelection(useRoute().params.target);
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const palette = useMapPalette();
  const timetable = useTimetable();
  const { position, requestPosition } = useLocation();

  const [camera, setCamera] = useState(() => {
    const isInRegion = position && timetable && measureDistanceToBoundsM(position, timetable.region.boundingBox) === 0;
    return isInRegion ? createCamera(position, STREET_ZOOM) : createCamera(OVERVIEW_CENTER, OVERVIEW_ZOOM);
  });
  const [[lon, lat], setCenter] = useState(camera.center);
  const [isMoving, setIsMoving] = useState(false);

  const stopOverlay = useMemo(() => createStopLandmarkOverlay(timetable?.stops ?? [], palette), [timetable, palette]);
  const riderOverlay = useRiderOverlay();
  const overlays = useMemo(() => [stopOverlay, riderOverlay], [stopOverlay, riderOverlay]);

  function handleMoveEnd({ center }) {
    setCenter(center);
    setIsMoving(false);
  }

  async function centerOnRider() {
    const result = await requestPosition();
    if (result.position) setCamera(createCamera(result.position, STREET_ZOOM));
    else showToast({ message: t(`locationFailure.${result.failure}`) });
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.back, { top: insets.top + SPACING.sm }]}>
        <BackButton />
      </View>
      <View style={styles.map}>
        <BaseMap
          label={t('choose.hint')}
          overlays={overlays}
          showsLines
          camera={camera}
          padding={{ bottom: PANEL_OVERLAP }}
          onGestureStart={() => setIsMoving(true)}
          onMoveEnd={handleMoveEnd}
        />
        <CenterPin isLifted={isMoving} />
        <RecenterButton bottom={PANEL_OVERLAP} onPress={centerOnRider} />
      </View>
      <ChosenPointPanel point={{ lat, lon }} isMoving={isMoving} onConfirm={selectPlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  back: { position: 'absolute', left: SCREEN_PADDING, zIndex: 1 },
  map: { flex: 1, marginBottom: -PANEL_OVERLAP },
});
