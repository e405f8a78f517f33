import { useEffect, useState } from 'react';

import { useIsAppActive } from '../useIsAppActive';
import { usePlatform } from '../usePlatform';

/** Whether the system blocks notifications. It is read again on each return from the system settings. */
export function useIsNotificationDenied() {
  const { notifications } = usePlatform();
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    if (isAppActive) notifications.getPermission().then((permission) => setIsDenied(permission === 'denied'));
  }, [isAppActive, notifications]);
  return isDenied;
}
