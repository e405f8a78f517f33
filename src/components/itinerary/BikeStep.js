import { useTranslation } from 'react-i18next';

import { useBikeStations } from '../../hooks/nearby/useBikeStations';
import { StreetStep } from './StreetStep';

/** A bike leg, with where to take and leave the bike. The counts of the search stand until newer ones arrive. */
export function BikeStep(props) {
  const { t } = useTranslation('itinerary');
  const stations = useBikeStations();
  const { from, to } = props.step.leg;
  const getCurrentStation = ({ bikeStation }) => stations.find(({ id }) => id === bikeStation.id) ?? bikeStation;

  const { freeBikes } = getCurrentStation(from);
  const { emptySlots } = getCurrentStation(to);
  const notes = [
    t('bike.take', { count: freeBikes }),
    emptySlots === null
      ? t('bike.leaveInZone', { name: to.name })
      : t('bike.leave', { name: to.name, count: emptySlots }),
  ];
  return <StreetStep {...props} notes={notes} />;
}
