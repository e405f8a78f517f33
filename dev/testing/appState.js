import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Moves the app to `state`, such as 'background', through React Native's mock of AppState. */
export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
