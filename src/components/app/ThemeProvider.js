import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { DARK_THEME, LIGHT_THEME } from '../../config/theme';
import { usePlatform } from '../../hooks/usePlatform';
import { ThemeContext } from '../../hooks/useTheme';
import { selectThemePreference } from '../../store/preferencesSlice';

export function ThemeProvider({ children }) {
  const { setNativeTheme } = usePlatform();
  const preference = useSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => {
    setNativeTheme(preference);
  }, [preference, setNativeTheme]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
