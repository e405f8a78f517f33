import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CrashBoundary } from '../components/app/CrashBoundary';

const Stack = createNativeStackNavigator();
// On iOS 26, swipe back would otherwise start anywhere on the screen, and compete with maps and sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout({ children, navigation, route }) {
  const isFirstScreen = navigation.getState().routes[0].key === route.key;
  return <CrashBoundary onBack={isFirstScreen ? undefined : () => navigation.goBack()}>{children}</CrashBoundary>;
}

/** A native stack that starts at the first of `routes`. Each screen has its own error boundary. */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {routes.map(({ name, getComponent, options, initialParams }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={options}
          initialParams={initialParams}
        />
      ))}
    </Stack.Navigator>
  );
}
