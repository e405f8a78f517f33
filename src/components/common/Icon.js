import Bike from 'lucide-react-native/icons/bike';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

export const MODE_ICONS = { walk: Footprints, bus: BusFront, train: TrainFront, bike: Bike };

/** A decorative Lucide icon, hidden from screen readers. `color` and `fill` are colour tokens or hex colours. */
export function Icon({ icon: Glyph, size = 20, color = 'text', fill = 'none', style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Glyph size={size} color={colors[color] ?? color} fill={colors[fill] ?? fill} />
    </View>
  );
}
