import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { TOUCH_TARGET } from '../../config/theme';
import { usePlatform } from '../../hooks/usePlatform';
import { Icon } from '../common';

/** Hidden from screen readers, which reorder with the row's accessibility actions. */
export function DragHandle() {
  const { haptics } = usePlatform();
  const startDrag = useReorderableDrag();

  function handlePressIn() {
    haptics.select();
    startDrag();
  }

  return (
    <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={handlePressIn} style={styles.handle}>
      <Icon icon={GripVertical} color="control" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
