import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({ confirmLabel, cancelLabel, isDestructive, onConfirm, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  return (
    <Dialog onClose={onClose} {...dialogProps}>
      <View style={styles.actions}>
        <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
