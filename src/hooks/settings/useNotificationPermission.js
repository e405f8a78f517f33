import { useEffect, useState } from 'react';

import { useIsAppActive } from '../useIsAppActive';
import { usePlatform } from '../usePlatform';

/**
 * `permission` is null until it has been read. Without `allowsExactAlarms`, Android can deliver a scheduled
 * notification late. Both are read again on return from the system's settings.
 */
export function useNotificationPermission() {
  const { notifications } = usePlatform();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(null);
  const [allowsExactAlarms, setAllowsExactAlarms] = useState(true);

  useEffect(() => {
    if (!isAppActive) return;
    notifications.getPermission().then(setPermission);
    notifications.getAllowsExactAlarms().then(setAllowsExactAlarms);
  }, [isAppActive, notifications]);

  return {
    permission,
    allowsExactAlarms,
    requestPermission: () => notifications.requestPermission().then(setPermission),
  };
}
