import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useFavoriteCommands } from '../../hooks/favorites/useFavoriteCommands';
import { favoriteRenamed } from '../../store/favoritesSlice';
import { normalizeLabel } from '../../utils/favorites/favorite';
import { Button, ListRow, ModalSheet } from '../common';
import { RenameForm } from './RenameForm';

/**
 * A favorite's menu, rename form and discard confirmation. They are steps of one sheet, because iOS cannot present
 * a modal while another is closing.
 */
export function FavoriteEditor({ favorite, index, count, initialStep, onClose }) {
  const { t } = useTranslation('favorites');
  const dispatch = useDispatch();
  const [step, setStep] = useState(initialStep);
  const [text, setText] = useState(favorite.label);
  const commands = useFavoriteCommands({ favorite, index, count, onRename: () => setStep('rename') });

  function runCommand({ name, run }) {
    run();
    if (name !== 'rename') onClose();
  }

  function saveLabel() {
    dispatch(favoriteRenamed({ id: favorite.id, label: text }));
    onClose();
  }

  function handleDismiss() {
    if (normalizeLabel(text) === favorite.label) onClose();
    else setStep(step === 'discard' ? 'rename' : 'discard');
  }

  return (
    <ModalSheet isVisible title={step === 'menu' ? favorite.label : t(`${step}.title`)} onClose={handleDismiss}>
      {step === 'menu' &&
        commands.map((command) => (
          <ListRow
            key={command.name}
            icon={command.icon}
            tone={command.tone}
            title={command.label}
            titleColor={command.tone}
            onPress={() => runCommand(command)}
          />
        ))}
      <View style={styles.form}>
        {step === 'menu' && <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />}
        {step === 'rename' && <RenameForm text={text} onChangeText={setText} onSave={saveLabel} onCancel={onClose} />}
        {step === 'discard' && (
          <>
            <Button label={t('discard.keepEditing')} onPress={() => setStep('rename')} />
            <Button variant="secondary" label={t('discard.confirm')} onPress={onClose} />
          </>
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
