import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useNearbyStops } from '../../hooks/timetable/useNearbyStops';
import { useTimetable } from '../../hooks/timetable/useTimetable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { measureDistanceToBoundsM } from '../../utils/geo/distance';
import { AppText, Button, ListRow } from '../common';
import { MapPanel } from './MapPanel';

/** A point within this distance of a stop is named after it. */
const NAMING_RADIUS_M = 1000;

/** Names `point` after the nearest stop, which needs no network, and confirms it as a place. */
export function ChosenPointPanel({ point, isMoving, onConfirm }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormat();
  const timetable = useTimetable();
  const { nearest } = useNearbyStops(point, NAMING_RADIUS_M);

  const isOutside = timetable !== null && measureDistanceToBoundsM(point, timetable.region.boundingBox) > 0;
  const isNearStop = nearest !== null && nearest.distanceM <= NAMING_RADIUS_M;
  const label = isNearStop ? t('choose.nearStop', { name: nearest.stop.name }) : t('choose.point');
  const stopDistance = nearest && t('choose.distanceToStop', { distance: formatDistance(nearest.distanceM) });
  useAnnouncement(isOutside ? t('choose.outside') : label);

  return (
    <MapPanel style={styles.panel}>
      <AppText role="heading" variant="callout" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.hint}>
        {t('choose.hint')}
      </AppText>
      <ListRow
        accessible
        icon={MapPin}
        tone={isOutside ? 'warning' : 'error'}
        title={label}
        subtitle={isOutside ? t('choose.outside') : stopDistance}
      />
      <Button
        label={t('choose.confirm')}
        disabled={isMoving || isOutside}
        onPress={() => onConfirm({ label, ...point, stopId: null })}
        style={styles.button}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'relative' },
  hint: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.lg },
  button: { marginHorizontal: SCREEN_PADDING, marginTop: SPACING.xs },
});
