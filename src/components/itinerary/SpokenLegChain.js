import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { describeLegs } from '../../utils/itinerary/itineraryText';
import { LegChain } from './LegChain';

/** A `LegChain` that is read out as one sentence, for a card that has none of its own. */
export function SpokenLegChain({ legs }) {
  const { t } = useTranslation('itinerary');
  const format = useFormat();
  return (
    <View accessible role="group" aria-label={describeLegs(legs, t, format)}>
      <LegChain legs={legs} />
    </View>
  );
}
