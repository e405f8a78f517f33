import Accessibility from 'lucide-react-native/icons/accessibility';
import { useTranslation } from 'react-i18next';

import { getStopAccess } from '../../utils/timetable/stopAccess';
import { Tag } from '../common';

const TONES = { yes: 'primary', partial: 'warning', no: 'warning', unknown: 'neutral' };

export function StopAccess({ stop }) {
  const { t } = useTranslation('departures');
  const access = getStopAccess(stop);
  const label = access === 'partial' ? t('partlyStepFree') : t(`common:access.${access}`);
  return <Tag icon={Accessibility} tone={TONES[access]} label={label} />;
}
