import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({ confirmLabel, cancelLabel, isDestructive, onConfirm, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  return (
    <Dialog onClose={onClose} {...dialogProps}>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
