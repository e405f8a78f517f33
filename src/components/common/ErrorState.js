import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { RetryButton } from './RetryButton';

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
      <RetryButton onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
