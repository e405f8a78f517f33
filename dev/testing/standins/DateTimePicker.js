import { View } from 'react-native';

/** A test picks a time with `fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', time)`. */
export function DateTimePicker(props) {
  return <View testID="dateTimePicker" {...props} />;
}
