import { Appearance } from 'react-native';

/** Applies `system`, `light` or `dark` to the system's own views: pickers, the share sheet and the navigation bar. */
export function setNativeTheme(preference) {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
