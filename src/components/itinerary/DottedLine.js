import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const DOT_SIZE = 3;
const DOT_SPACING = 6;

/** A vertical dotted line that fills its box. It is SVG because iOS cannot draw a dotted border on one side. */
export function DottedLine({ style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.box, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={DOT_SIZE}
          y2="100%"
          stroke={colors.control}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_SPACING]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: 'none' },
});
