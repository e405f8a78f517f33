import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Moves the app to `state`, such as 'background', through React Native's mock of AppState. */
export function setAppState(state) {
  AppState.currentState = state;
  // The mock keeps its record of removed subscriptions, whose listeners would restart timers.
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  return act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}
