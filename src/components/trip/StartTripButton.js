import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLocation } from '../../hooks/location/useLocation';
import { useTripTranslator } from '../../hooks/trip/useTripTranslator';
import { usePlatform } from '../../hooks/usePlatform';
import { selectActiveTrip, tripStarted } from '../../store/tripsSlice';
import { createTrip, getTripId } from '../../utils/trip/trip';
import { getDestinationName } from '../../utils/trip/tripText';
import { Button, ConfirmDialog } from '../common';

/** Starts guidance for `itinerary`, which the `PlanRequest` `request` produced. It asks before replacing another trip. */
export function StartTripButton({ itinerary, request }) {
  const translator = useTripTranslator();
  const { t } = translator;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { haptics, notifications } = usePlatform();
  const { requestPosition } = useLocation();
  const activeTrip = useSelector(selectActiveTrip);
  const [isConfirming, setIsConfirming] = useState(false);
  const isActive = activeTrip?.id === getTripId(itinerary);

  async function startTrip() {
    setIsConfirming(false);
    // iOS refuses to schedule before the answer. The trip works whatever the answer is, and without location too.
    await notifications.requestPermission();
    haptics.confirm();
    dispatch(tripStarted(createTrip(itinerary, request)));
    navigation.navigate('ActiveTrip');
    requestPosition();
  }

  function handlePress() {
    if (isActive) navigation.navigate('ActiveTrip');
    else if (activeTrip) setIsConfirming(true);
    else startTrip();
  }

  return (
    <>
      <Button label={t(isActive ? 'resume' : 'start')} icon={Navigation} onPress={handlePress} />
      {activeTrip && (
        <ConfirmDialog
          isVisible={isConfirming}
          title={t('replace.title')}
          message={t('replace.message', { destination: getDestinationName(activeTrip.itinerary.legs, translator) })}
          confirmLabel={t('replace.confirm')}
          onConfirm={startTrip}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
