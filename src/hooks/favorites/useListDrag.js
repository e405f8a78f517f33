import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { SCROLL_PRESS_DELAY_MS } from '../../config/theme';
import { usePlatform } from '../usePlatform';

const LONG_PRESS_MS = 400;
/** The pan cancels a pending press when it activates, so the long press must come first. */
const PAN_ACTIVATION_MS = LONG_PRESS_MS + 50;
/** Longer than the list's drop animation of 200 ms. */
const REORDER_TIMEOUT_MS = 500;

/**
 * Returns `isDragging`, and the `dragProps` of a `ReorderableList`. Their pan gesture activates only after a long
 * press, so that it takes no touch from scrolling, pull to refresh or a row's swipe. `onDrop` receives `{from, to}`,
 * and each row needs a `key`.
 */
export function useListDrag(onDrop) {
  const [isDragging, setIsDragging] = useState(false);
  const [pendingDrop, setPendingDrop] = useState(null);
  const [remountCount, setRemountCount] = useState(0);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_MS), []);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const onDragEnd = useCallback((drop) => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
    if (drop.from !== drop.to) scheduleOnRN(setPendingDrop, drop);
  }, []);

  function onReorder(drop) {
    // This also renders the list, which resets the displaced rows only then, even when `onDrop` changes no row.
    setPendingDrop(null);
    onDrop(drop);
  }

  // The list calls `onReorder` after its drop animation, and so never for a row released exactly on its new offset.
  // The displaced rows then keep their translation unless they are remounted.
  const applyPendingDrop = useEffectEvent(() => {
    onReorder(pendingDrop);
    setRemountCount(remountCount + 1);
  });
  useEffect(() => {
    if (!pendingDrop) return undefined;
    const timer = setTimeout(applyPendingDrop, REORDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingDrop]);

  const keyExtractor = (row) => `${row.key}:${remountCount}`;
  return { isDragging, dragProps: { keyExtractor, panGesture, onDragStart, onDragEnd, onReorder } };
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
