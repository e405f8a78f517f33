import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from '../common';

/** Frames a map inside a screen. The border separates the map's land from a background of almost the same colour. */
export function MapCard({ children, style }) {
  const styles = useStyles();
  return <Card style={[styles.card, style]}>{children}</Card>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
}));
