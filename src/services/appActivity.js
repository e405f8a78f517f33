import { AppState } from 'react-native';

/** The iOS state `inactive` counts as active: the app stays visible under a system prompt. */
export function getIsAppActive() {
  return AppState.currentState !== 'background';
}

/** Calls `listener(isActive)` on each app state change. Returns the function that unsubscribes. */
export function subscribeToAppActivity(listener) {
  const subscription = AppState.addEventListener('change', () => listener(getIsAppActive()));
  return () => subscription.remove();
}
