import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { SCROLL_PRESS_DELAY_MS } from '../../config/theme';
import { usePlatform } from '../usePlatform';

const LONG_PRESS_MS = 400;
/** The pan cancels a pending press when it activates, so the long press must come first. */
const PAN_ACTIVATION_MS = LONG_PRESS_MS + 50;

/**
 * Returns `isDragging`, and the `dragProps` of a `ReorderableList`. Their pan gesture activates only after a long
 * press, so that it takes no touch from scrolling, pull to refresh or a row's swipe.
 */
export function useListDrag() {
  const [isDragging, setIsDragging] = useState(false);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_MS), []);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const onDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  return { isDragging, dragProps: { panGesture, onDragStart, onDragEnd } };
}

/** Returns the props of a `Pressable` that starts the drag of its row on a long press. */
export function useRowDragProps() {
  const { haptics } = usePlatform();
  const startDrag = useReorderableDrag();
  return {
    onLongPress() {
      haptics.select();
      startDrag();
    },
    // A press starts after its own delay, and `delayLongPress` counts from then.
    unstable_pressDelay: SCROLL_PRESS_DELAY_MS,
    delayLongPress: LONG_PRESS_MS - SCROLL_PRESS_DELAY_MS,
  };
}
