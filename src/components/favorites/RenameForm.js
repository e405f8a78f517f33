import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countLabelCharacters, getLabelError, MAX_LABEL_LENGTH } from '../../utils/favorites/favorite';
import { Button, ButtonRow, TextField } from '../common';

export function RenameForm({ text, onChangeText, onSave, onCancel }) {
  const { t } = useTranslation('favorites');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getLabelError(text);
  // The field is empty on the way to any new name, so that error waits for a submission.
  const isErrorShown = error === 'tooLong' || (error === 'empty' && hasSubmitted);

  function submitForm() {
    setHasSubmitted(true);
    if (!error) onSave();
  }

  return (
    <>
      <TextField
        label={t('rename.label')}
        value={text}
        error={isErrorShown && t(`rename.${error}`, { limit: MAX_LABEL_LENGTH, length: countLabelCharacters(text) })}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={submitForm}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
        <Button label={t('common:actions.save')} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}
