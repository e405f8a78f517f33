import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../components/common';
import { i18n } from '../../locales';
import { selectStorageProblem } from '../../store/persistence/persistenceSlice';
import { synchronizeStoredState } from '../../store/storedState';

/** Reports a storage problem on whichever screen is open. Favorites and Settings also keep a banner. */
export function useStorageFailureToast() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const problem = useSelector(selectStorageProblem);

  useEffect(() => {
    if (!problem) return;
    const retryAction = { label: i18n.t('common:actions.retry'), onPress: () => dispatch(synchronizeStoredState()) };
    showToast({
      message: i18n.t(`settings:storage.${problem}.title`),
      action: problem === 'damagedRecord' ? undefined : retryAction,
    });
  }, [dispatch, problem, showToast]);
}
