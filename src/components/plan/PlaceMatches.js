import { useNavigation } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { useLocation } from '../../hooks/location/useLocation';
import { useAddressSearch } from '../../hooks/plan/useAddressSearch';
import { useStopSearch } from '../../hooks/timetable/useStopSearch';
import { toStoredPlace } from '../../utils/places';
import { toPlace } from '../../utils/timetable/stopPlace';
import { Banner, Button, EmptyState, ListRow, OfflineBanner, RowGroup, SectionTitle, SkeletonRows } from '../common';
import { StopRow } from '../timetable/StopRow';
import { TimetableBanner } from '../timetable/TimetableBanner';
import { getPlaceKindIcon } from './placeIcons';

const MAX_STOP_COUNT = 5;

/** Stops come first and at once, from the phone. Addresses are added below, so that no row moves under a finger. */
export function PlaceMatches({ text, target, onSelect }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { position } = useLocation();
  const stops = useStopSearch(text, { limit: MAX_STOP_COUNT, near: position });
  const addresses = useAddressSearch(text, position);
  const hasNoMatch = stops.length === 0 && addresses.status === 'success' && addresses.places.length === 0;

  return (
    <>
      {stops.length === 0 && <TimetableBanner />}
      {stops.length > 0 && (
        <>
          <SectionTitle title={t('placeSearch.stops')} />
          <RowGroup>
            {stops.map((stop) => (
              <StopRow key={stop.id} stop={stop} onPress={() => onSelect(toPlace(stop))} />
            ))}
          </RowGroup>
        </>
      )}
      {(addresses.status === 'loading' || addresses.places.length > 0) && (
        <SectionTitle title={t('placeSearch.addresses')} />
      )}
      {addresses.status === 'loading' && <SkeletonRows count={2} />}
      {addresses.places.length > 0 && (
        <RowGroup>
          {addresses.places.map((place) => (
            <ListRow
              key={`${place.label} ${place.lat} ${place.lon}`}
              icon={getPlaceKindIcon(place.kind)}
              title={place.name}
              subtitle={place.locality === place.name ? undefined : place.locality}
              onPress={() => onSelect(toStoredPlace(place))}
            />
          ))}
        </RowGroup>
      )}
      {addresses.status === 'offline' && <OfflineBanner message={t('placeSearch.addressesOffline')} />}
      {addresses.status === 'error' && (
        <Banner
          tone="neutral"
          title={t('placeSearch.addressesFailed')}
          action={{ label: t('common:actions.retry'), onPress: addresses.retry }}
        />
      )}
      {hasNoMatch && (
        <EmptyState icon={SearchX} title={t('placeSearch.noMatch.title')} message={t('placeSearch.noMatch.message')}>
          <Button
            variant="secondary"
            icon={MapPinned}
            label={t('placeSearch.chooseOnMap')}
            onPress={() => navigation.navigate('ChooseOnMap', { target })}
          />
        </EmptyState>
      )}
    </>
  );
}
