import { useEffect, useState } from 'react';

import { useIsAppActive } from '../useIsAppActive';
import { usePlatform } from '../usePlatform';

/** `permission` is null until it has been read. It is read again on return from the system's settings. */
export function useNotificationPermission() {
  const { notifications } = usePlatform();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isAppActive) notifications.getPermission().then(setPermission);
  }, [isAppActive, notifications]);

  return { permission, requestPermission: () => notifications.requestPermission().then(setPermission) };
}
