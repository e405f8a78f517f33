import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { navigationRef } from '../navigation/navigationRef';
import { parseDeepLink } from '../utils/deepLinks';
import { usePlatform } from './usePlatform';

function openRoute({ name, params }) {
  const currentRoute = navigationRef.getCurrentRoute();
  // Android can report one tap both as the initial notification and as an event.
  if (currentRoute.name === name && shallowEqual(currentRoute.params, params)) return;
  // A pushed screen starts with fresh state, and Back returns to what the rider was doing.
  navigationRef.dispatch(
    params ? StackActions.push(name, params) : CommonActions.navigate(name, params, { pop: true }),
  );
}

function openLink(url) {
  const route = url && parseDeepLink(url);
  if (!route) return;
  if (navigationRef.isReady()) {
    openRoute(route);
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openRoute(route);
  });
}

/** Opens the screen of each deep link and notification tap, including the one that started the app. */
export function useDeepLinks() {
  const { linking, notifications } = usePlatform();

  useEffect(() => {
    const unsubscribers = [linking.subscribeToUrls(openLink), notifications.subscribeToTaps(openLink)];
    linking.getInitialUrl().then(openLink);
    notifications.getInitialUrl().then(openLink);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [linking, notifications]);
}
