import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { DARK_THEME, LIGHT_THEME } from '../config/theme';
import { usePlatform } from '../hooks/usePlatform';
import { useTheme } from '../hooks/useTheme';
import { navigationRef } from './navigationRef';
import { rootStackRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TabNavigator } from './TabNavigator';

const ROUTES = [{ name: 'Tabs', getComponent: () => TabNavigator }, ...rootStackRoutes];

const toNavigationTheme = (base, { colors }) => ({
  ...base,
  colors: { ...base.colors, background: colors.background },
});
const LIGHT_NAVIGATION_THEME = toNavigationTheme(DefaultTheme, LIGHT_THEME);
const DARK_NAVIGATION_THEME = toNavigationTheme(DarkTheme, DARK_THEME);

export function AppNavigator() {
  const { isDark } = useTheme();
  const { hideSplashScreen } = usePlatform();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}
      onReady={hideSplashScreen}
    >
      <RouteStack routes={ROUTES} />
    </NavigationContainer>
  );
}
