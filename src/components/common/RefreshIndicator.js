import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';

/**
 * Pull to refresh, for a list's `refreshControl`. It spins until the promise of `onRefresh` settles, and not during
 * automatic refreshes. On Android the list passes itself as `children`.
 */
export function RefreshIndicator({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      // Offline, a refetch is paused and its promise stays pending.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
