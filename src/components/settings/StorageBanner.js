import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { persistenceStatusChanged, selectStorageProblem } from '../../store/persistence/persistenceSlice';
import { synchronizeStoredState } from '../../store/storedState';
import { Banner } from '../common';

export function StorageBanner({ style }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const problem = useSelector(selectStorageProblem);
  if (!problem) return null;

  const isDamaged = problem === 'damagedRecord';
  return (
    <Banner
      icon={HardDrive}
      tone={isDamaged ? 'warning' : 'error'}
      title={t(`storage.${problem}.title`)}
      message={t(`storage.${problem}.message`)}
      action={{
        label: t(isDamaged ? 'common:actions.close' : 'common:actions.retry'),
        onPress: () =>
          dispatch(isDamaged ? persistenceStatusChanged({ hasDamagedRecord: false }) : synchronizeStoredState()),
      }}
      style={style}
    />
  );
}
