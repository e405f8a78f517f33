import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** A failure with its Retry button. `children` are further buttons. */
export function ErrorState({ icon = CircleAlert, title, message, onRetry, children, style }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('error.title')}
      message={message ?? t('error.message')}
      style={style}
    >
      <Button label={t('actions.retry')} icon={RotateCw} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
