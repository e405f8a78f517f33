import { MAP_PALETTES } from '../../config/map/palettes';
import { useTheme } from '../useTheme';

export function useMapPalette() {
  return useTheme().isDark ? MAP_PALETTES.dark : MAP_PALETTES.light;
}
