import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMyData } from '../../hooks/settings/useDeleteMyData';
import { ConfirmDialog, ListRow } from '../common';

export function DeleteDataRow() {
  const { t } = useTranslation('settings');
  const deleteMyData = useDeleteMyData();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deleteMyData();
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="error"
        titleColor="error"
        title={t('deleteData.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deleteData.question')}
        message={t('deleteData.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
