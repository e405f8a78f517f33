import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { Button } from '../common';

export function EarlierStopsButton({ count, onPress }) {
  const { t } = useTranslation('lines');
  return <Button variant="text" icon={ChevronUp} label={t('stops.earlier', { count })} onPress={onPress} />;
}
