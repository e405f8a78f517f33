import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';
import { View } from 'react-native';

import { useLayoutHeight } from '../../hooks/useLayoutHeight';

/** The state setter of the total height that toasts clear. */
export const ToastClearanceContext = createContext(null);

/** A view just above the tab bar. While its screen is focused, toasts move up by its height. */
export function ToastClearance(viewProps) {
  const setClearance = use(ToastClearanceContext);
  const [height, onLayout] = useLayoutHeight();
  useFocusEffect(
    useCallback(() => {
      setClearance((clearance) => clearance + height);
      return () => setClearance((clearance) => clearance - height);
    }, [height, setClearance]),
  );
  return <View {...viewProps} onLayout={onLayout} />;
}
