import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useLocation } from '../../hooks/location/useLocation';
import { useKnownPlaces } from '../../hooks/plan/useKnownPlaces';
import { SAVED_PLACE_NAMES } from '../../hooks/plan/usePlaceSelection';
import { selectSavedPlaces } from '../../store/savedPlacesSlice';
import { ListRow, RowGroup, SectionTitle } from '../common';
import { SavedPlaceRow } from './SavedPlaceRow';

/** The places that are offered before the rider types. */
export function PlaceShortcuts({ target, onSelect }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const savedPlaces = useSelector(selectSavedPlaces);
  const isLocationDenied = useLocation().status === 'denied';
  const knownPlaces = useKnownPlaces();
  const isSavedPlaceTarget = SAVED_PLACE_NAMES.includes(target);
  const offeredNames = isSavedPlaceTarget ? [] : SAVED_PLACE_NAMES.filter((name) => savedPlaces[name]);

  return (
    <>
      <RowGroup>
        {!isSavedPlaceTarget && !isLocationDenied && (
          <ListRow
            icon={LocateFixed}
            tone="primary"
            title={t('common:myLocation')}
            onPress={() => onSelect({ isMyLocation: true })}
          />
        )}
        <ListRow
          icon={MapPinned}
          tone="primary"
          title={t('placeSearch.chooseOnMap')}
          hasChevron
          onPress={() => navigation.navigate('ChooseOnMap', { target })}
        />
        {offeredNames.map((name) => (
          <SavedPlaceRow key={name} name={name} place={savedPlaces[name]} onSelect={onSelect} />
        ))}
        {isSavedPlaceTarget && savedPlaces[target] && (
          <ListRow
            icon={Trash2}
            tone="error"
            title={t(`savedPlaces.${target}.remove`)}
            titleColor="error"
            subtitle={savedPlaces[target].label}
            onPress={() => onSelect(null)}
          />
        )}
      </RowGroup>
      {knownPlaces.length > 0 && (
        <>
          <SectionTitle title={t('placeSearch.knownPlaces')} />
          <RowGroup>
            {knownPlaces.map(({ place, title, subtitle, isFavorite }) => (
              <ListRow
                key={place.stopId ?? `${place.lat} ${place.lon}`}
                icon={isFavorite ? Star : History}
                title={title}
                subtitle={subtitle}
                onPress={() => onSelect(place)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
