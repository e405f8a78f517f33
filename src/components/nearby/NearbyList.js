import LocateOff from 'lucide-react-native/icons/locate-off';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useLocation } from '../../hooks/location/useLocation';
import { useFormat } from '../../hooks/useFormat';
import { NEARBY_RADIUS_M } from '../../utils/nearby/nearbyPlaces';
import { AppText, Banner, Divider } from '../common';
import { NearbyRow } from './NearbyRow';

/** The `places` in range. `distantStop` is the nearest stop when none is in range. */
export function NearbyList({ places, distantStop, onPlacePress }) {
  const { t } = useTranslation('nearby');
  const { isApproximate, openSettings } = useLocation();
  const radius = useFormat().formatDistance(NEARBY_RADIUS_M);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {t(distantStop ? 'empty.title' : 'title', { radius })}
        </AppText>
        {distantStop && (
          <AppText variant="callout" color="textSecondary">
            {t('empty.message')}
          </AppText>
        )}
        {isApproximate && (
          <Banner
            icon={LocateOff}
            title={t('approximate.title')}
            message={t('approximate.message')}
            onPress={openSettings}
            style={styles.banner}
          />
        )}
      </View>
      {(distantStop ? [distantStop, ...places] : places).map((place, index) => (
        <Fragment key={place.stop?.id ?? `station:${place.station.id}`}>
          {index > 0 && <Divider />}
          <NearbyRow place={place} onPress={onPlacePress} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
  banner: { marginTop: SPACING.sm },
});
