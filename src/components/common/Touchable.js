import { Pressable, StyleSheet } from 'react-native';

/** A button that dims while pressed, or applies `pressedStyle` instead. */
export function Touchable({ style, pressedStyle = styles.pressed, ...pressableProps }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
