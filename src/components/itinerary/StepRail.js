import { View } from 'react-native';

import { RADIUS } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getContrastRatio } from '../../utils/color';
import { DottedLine } from './DottedLine';

const NODE_SIZE = 16;
const NODE_TOP = 3;
/** A line colour with less contrast than this against the sheet gets a casing. */
const MIN_LINE_CONTRAST = 2;

/** The node of a step and the line down to the next. `kind` is `solid` with `color`, `dotted` or `arrival`. */
export function StepRail({ kind, color }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const nodeColor = color ?? (kind === 'arrival' ? colors.error : colors.textSecondary);
  const casing = getContrastRatio(nodeColor, colors.surface) < MIN_LINE_CONTRAST && styles.casing;
  return (
    <View aria-hidden style={styles.rail}>
      {kind === 'solid' && <View style={[styles.line, styles.solidLine, casing, { backgroundColor: color }]} />}
      {kind === 'dotted' && <DottedLine style={[styles.line, styles.dottedLine]} />}
      <View style={[styles.node, casing, { borderColor: nodeColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { width: NODE_SIZE + 4, alignItems: 'center' },
  node: {
    marginTop: NODE_TOP,
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderWidth: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  line: { position: 'absolute', top: NODE_TOP + NODE_SIZE - 1, bottom: -NODE_TOP - 1 },
  solidLine: { width: 6 },
  dottedLine: { width: NODE_SIZE, marginTop: 2 },
  casing: { boxShadow: `0 0 0 1px ${colors.control}` },
}));
