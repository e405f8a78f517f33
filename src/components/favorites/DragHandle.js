import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../config/theme';
import { Icon } from '../common';

/** Hidden from screen readers, which reorder with the row's accessibility actions. */
export function DragHandle(dragProps) {
  return (
    <Pressable aria-hidden tabIndex={-1} testID="drag-handle" style={styles.handle} {...dragProps}>
      <Icon icon={GripVertical} color="control" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
