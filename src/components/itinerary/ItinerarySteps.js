import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectPreferences } from '../../store/preferencesSlice';
import { buildSteps } from '../../utils/itinerary/steps';
import { BikeStep } from './BikeStep';
import { getAccessTag } from './itineraryTags';
import { RideStep } from './RideStep';
import { StepRow } from './StepRow';
import { StreetStep } from './StreetStep';
import { TransferWarning } from './TransferWarning';

/**
 * The timeline of an itinerary. With `request`, a tight transfer also says what missing it costs.
 * With `onLegPress(legIndex)`, each step is a button.
 */
export function ItinerarySteps({ itinerary, request, onLegPress }) {
  const { t } = useTranslation('itinerary');
  const { stepFreeOnly: isStepFreeSearch } = useSelector(selectPreferences);
  const lastLeg = itinerary.legs.at(-1);

  return (
    <View>
      {buildSteps(itinerary.legs).map((step) => {
        const stepProps = {
          step,
          isStepFreeSearch,
          accessTag: getAccessTag(step.endpoint, { isStepFreeSearch }, t),
          onPress: onLegPress && (() => onLegPress(step.legIndex)),
        };
        const key = `${step.legIndex} ${step.kind}`;
        if (step.kind === 'ride') return <RideStep key={key} {...stepProps} />;
        if (step.kind === 'bike') return <BikeStep key={key} {...stepProps} />;
        return (
          <StreetStep key={key} {...stepProps}>
            {step.transfer && <TransferWarning transfer={step.transfer} itinerary={itinerary} request={request} />}
          </StreetStep>
        );
      })}
      <StepRow
        time={lastLeg.end}
        name={lastLeg.to.name}
        rail={{ kind: 'arrival' }}
        accessTag={getAccessTag(lastLeg.to, { isStepFreeSearch }, t)}
        descriptions={[t('arrival')]}
      />
    </View>
  );
}
