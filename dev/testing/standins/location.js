const INRIA = { lat: 43.6163, lon: 7.0697 };

/**
 * Creates a stand-in for `platform.location`. `update` changes any option later, and sends a new
 * `position` to the watchers. A null `position` is a phone without a fix.
 */
export function createLocation(options = {}) {
  const state = {
    permission: 'notAsked',
    promptAnswer: 'granted',
    isEnabled: true,
    isApproximate: false,
    position: INRIA,
    promptCount: 0,
    settingsOpenCount: 0,
    ...options,
  };
  const watchers = new Set();

  const readPosition = () => state.position && { accuracyM: 10, timestamp: Date.now(), ...state.position };
  const getAccess = async () => ({
    status: state.isEnabled ? state.permission : 'off',
    isApproximate: state.isApproximate,
  });

  return {
    getAccess,
    requestAccess() {
      state.promptCount += 1;
      state.permission = state.promptAnswer;
      return getAccess();
    },
    getLastKnownPosition: async () => readPosition(),
    getCurrentPosition: async () => readPosition() ?? Promise.reject(new Error('No position fix')),
    async watchPosition(onPosition) {
      watchers.add(onPosition);
      if (state.position) onPosition(readPosition());
      return { remove: () => watchers.delete(onPosition) };
    },
    async openSettings() {
      state.settingsOpenCount += 1;
    },

    getState: () => ({ ...state, watcherCount: watchers.size }),
    update(changes) {
      Object.assign(state, changes);
      if (changes.position) watchers.forEach((onPosition) => onPosition(readPosition()));
    },
  };
}
