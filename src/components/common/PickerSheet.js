import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ModalSheet } from './ModalSheet';

/** A sheet around a picker that has no buttons of its own. */
export function PickerSheet({ title, onConfirm, onCancel, children }) {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible title={title} onClose={onCancel}>
      {children}
      <ButtonRow style={styles.actions}>
        <Button label={t('actions.cancel')} variant="secondary" onPress={onCancel} />
        <Button label={t('actions.done')} onPress={onConfirm} />
      </ButtonRow>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
