import { useCallback, useMemo, useState } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns `isDragging`, and the `dragProps` of a `ReorderableList`. Their pan gesture activates only once a drag has
 * started, so that it takes no touch from scrolling, pull to refresh or a row's swipe.
 */
export function useListDrag() {
  const [isDragging, setIsDragging] = useState(false);
  const isDraggingOnUiThread = useSharedValue(false);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .manualActivation(true)
        .onTouchesMove((event, stateManager) => {
          'worklet';
          if (event.state !== State.ACTIVE && isDraggingOnUiThread.get()) stateManager.activate();
        }),
    [isDraggingOnUiThread],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    isDraggingOnUiThread.set(true);
    scheduleOnRN(setIsDragging, true);
  }, [isDraggingOnUiThread]);

  const onDragEnd = useCallback(() => {
    'worklet';
    isDraggingOnUiThread.set(false);
    scheduleOnRN(setIsDragging, false);
  }, [isDraggingOnUiThread]);

  return { isDragging, dragProps: { panGesture, onDragStart, onDragEnd } };
}
