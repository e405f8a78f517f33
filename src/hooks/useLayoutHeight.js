import { useCallback, useState } from 'react';

/** Returns a view's height, which is 0 before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, useCallback((event) => setHeight(event.nativeEvent.layout.height), [])];
}
