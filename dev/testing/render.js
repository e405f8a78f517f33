import { NavigationContainer } from '@react-navigation/native';
import { timeoutManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { configure, render, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { AppContent } from '../../src/components/app/AppContent';
import { AppProviders } from '../../src/components/app/AppProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { rootStackRoutes } from '../../src/navigation/routes';
import { RouteStack } from '../../src/navigation/RouteStack';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import { createTestPlatform } from './createTestPlatform';

configure({ asyncUtilTimeout: 10_000 });

// The timers of garbage collection, retries and the persister outlive a test, and must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

const queryClients = [];

afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

/** Dispatches `actions` once the stored state has loaded, and only then renders `children`. */
function TestSetup({ actions, onReady, children }) {
  const store = useStore();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isRestoring) return;
    actions.forEach((action) => store.dispatch(action));
    onReady({ store, queryClient });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the children must mount after the dispatches
    setIsReady(true);
  }, [actions, isRestoring, onReady, queryClient, store]);
  return isReady ? children : null;
}

async function renderInProviders(children, { platform: overrides, actions = [] } = {}) {
  const platform = createTestPlatform(overrides);
  let context;
  const result = render(
    <AppProviders platform={platform}>
      <TestSetup actions={actions} onReady={(value) => (context = value)}>
        {children}
      </TestSetup>
    </AppProviders>,
  );
  await waitFor(() => {
    if (!context || !navigationRef.isReady()) throw new Error('The app has not mounted its navigator');
  });
  queryClients.push(context.queryClient);
  return { ...result, ...context, platform, navigationRef };
}

/**
 * Renders the whole app. `options.platform` overrides entries of the test platform, and `options.actions` are Redux
 * actions that are dispatched first.
 */
export function renderApp(options) {
  return renderInProviders(<AppContent />, options);
}

/** Renders `element` as the first screen, with `options.params`, of a stack that has every real route. */
export function renderWithApp(element, options = {}) {
  const TestScreen = () => element;
  const routes = [
    { name: 'Test', getComponent: () => TestScreen, initialParams: options.params },
    { name: 'Tabs', getComponent: () => TabNavigator },
    ...rootStackRoutes,
  ];
  return renderInProviders(
    <NavigationContainer ref={navigationRef}>
      <RouteStack routes={routes} />
    </NavigationContainer>,
    options,
  );
}

/** Like `renderWithApp`, for a hook: `result.current` is its latest return value. */
export async function renderHookWithApp(useHook, options) {
  const result = { current: undefined };
  function HookProbe() {
    const value = useHook();
    useEffect(() => {
      result.current = value;
    });
    return null;
  }
  return { ...(await renderWithApp(<HookProbe />, options)), result };
}
