import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

/**
 * A sheet of `options`, each `{value, label, detail?, icon?}`. With `selectedValues` they are radio buttons, or
 * checkboxes when `isMultiple` is set; without it they are actions. `onSelect` does not close the sheet.
 */
export function OptionSheet({ options, selectedValues, isMultiple, onSelect, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const selectionRole = isMultiple ? 'checkbox' : 'radio';
  return (
    <ModalSheet onClose={onClose} {...sheetProps}>
      {options.map((option) => {
        const isSelected = selectedValues?.includes(option.value);
        return (
          <ListRow
            key={String(option.value)}
            role={selectedValues ? selectionRole : 'button'}
            aria-checked={isSelected}
            title={option.label}
            titleColor={isSelected ? 'primary' : 'text'}
            subtitle={option.detail}
            icon={option.icon}
            tone={isSelected ? 'primary' : option.tone}
            trailing={isSelected && <Icon icon={Check} color="primary" />}
            onPress={() => onSelect(option.value)}
          />
        );
      })}
      <Button
        label={t(isMultiple ? 'actions.done' : 'actions.cancel')}
        variant="secondary"
        onPress={onClose}
        style={styles.closeButton}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
