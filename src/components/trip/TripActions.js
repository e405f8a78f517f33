import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SCREEN_PADDING, SPACING } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { tripEnded } from '../../store/tripsSlice';
import { replaceLegs } from '../../utils/trip/legTimes';
import { Button, ConfirmDialog, IconButton, ModalSheet } from '../common';
import { ItinerarySteps } from '../itinerary/ItinerarySteps';

/** The buttons under the current step: the full list of steps, and the end of the trip. */
export function TripActions({ guidance: { trip, progress } }) {
  const { t } = useTranslation('trip');
  const navigation = useNavigation();
  const { openPlan } = useAppNavigation();
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  // A native modal would stay above the alert that one of the steps opens.
  useEffect(() => navigation.addListener('blur', () => setOpenModal(null)), [navigation]);

  function endTrip() {
    closeModal();
    navigation.goBack();
    dispatch(tripEnded());
  }

  // The screens below show the search and the itinerary of a trip that is over.
  function finishTrip() {
    openPlan();
    dispatch(tripEnded());
  }

  if (progress.phase === 'arrived') {
    return <Button label={t('finish')} icon={Check} onPress={finishTrip} style={styles.done} />;
  }

  const confirmEnd = () => setOpenModal('end');
  return (
    <View style={styles.actions}>
      <Button
        label={t('allSteps')}
        icon={List}
        variant="secondary"
        onPress={() => setOpenModal('steps')}
        style={styles.steps}
      />
      {isLargeText ? (
        <IconButton icon={X} variant="tint" label={t('end.action')} onPress={confirmEnd} />
      ) : (
        <Button label={t('end.action')} icon={X} variant="secondary" onPress={confirmEnd} />
      )}
      <ModalSheet isVisible={openModal === 'steps'} title={t('allSteps')} onClose={closeModal}>
        <View style={styles.stepList}>
          <ItinerarySteps itinerary={replaceLegs(trip.itinerary, progress.legs)} />
          <Button label={t('common:actions.close')} variant="secondary" onPress={closeModal} />
        </View>
      </ModalSheet>
      <ConfirmDialog
        isVisible={openModal === 'end'}
        title={t('end.title')}
        message={t('end.message')}
        confirmLabel={t('end.confirm')}
        cancelLabel={t('end.cancel')}
        isDestructive
        onConfirm={endTrip}
        onClose={closeModal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginHorizontal: SCREEN_PADDING },
  done: { marginHorizontal: SCREEN_PADDING },
  steps: { flex: 1 },
  stepList: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm },
});
