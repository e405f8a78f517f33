import { useDispatch } from 'react-redux';

import { i18n } from '../../locales';
import { navigationRef } from '../../navigation/navigationRef';
import { erasePersonalState } from '../../store/storedState';
import { useToast } from '../../components/common';
import { useClearQueryCache } from '../useClearQueryCache';
import { usePlatform } from '../usePlatform';

/** New route keys remount every screen, which discards their params and their local state. */
const RESET_NAVIGATION_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Settings' }] };

/** Returns a function that erases everything personal on the phone. The timetable and the install id stay. */
export function useDeleteMyData() {
  const { notifications } = usePlatform();
  const dispatch = useDispatch();
  const showToast = useToast();
  const clearQueryCache = useClearQueryCache();

  return async function deleteMyData() {
    navigationRef.resetRoot(RESET_NAVIGATION_STATE);
    const results = await Promise.allSettled([
      dispatch(erasePersonalState()),
      clearQueryCache(),
      notifications.cancelAll(),
    ]);
    // `i18n.t` follows the language, which has just returned to its default.
    if (results.every(({ status }) => status === 'fulfilled')) {
      showToast({ message: i18n.t('settings:deleteData.success') });
    } else {
      showToast({
        message: i18n.t('settings:deleteData.failure'),
        action: { label: i18n.t('common:actions.retry'), onPress: deleteMyData },
      });
    }
  };
}
