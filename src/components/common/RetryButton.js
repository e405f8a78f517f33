import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** `onPress` receives no event, so it can be a query's `refetch`. */
export function RetryButton({ onPress, ...buttonProps }) {
  const { t } = useTranslation();
  return <Button label={t('actions.retry')} icon={RotateCw} onPress={() => onPress()} {...buttonProps} />;
}
