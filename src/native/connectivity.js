import NetInfo from '@react-native-community/netinfo';

// The default reachability probe requests a Google address; only the connection state is needed.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isOnline)` with the current state and on each change. An unknown state counts as online. */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
