/** An in-memory stand-in for src/native/notifications.js. The methods after `subscribeToTaps` are for tests. */
export function createNotifications({ permission = 'undetermined', allowsExactAlarms = true, initialUrl = null } = {}) {
  const shown = [];
  const scheduled = new Map();
  const tapListeners = new Set();
  let currentPermission = permission;
  let areAlarmsExact = allowsExactAlarms;
  let permissionAnswer = 'granted';

  async function show(notification) {
    scheduled.delete(notification.id);
    if (currentPermission === 'granted') shown.push(notification);
  }

  async function cancel(id) {
    scheduled.delete(id);
    shown.splice(0, shown.length, ...shown.filter((notification) => notification.id !== id));
  }

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = permissionAnswer;
      return currentPermission;
    },
    openSettings: async () => {},
    getAllowsExactAlarms: async () => areAlarmsExact,
    /** The rider allows exact alarms on the page that this opens. */
    async openAlarmSettings() {
      areAlarmsExact = true;
    },
    show,
    async schedule(notification, timestampMs) {
      if (timestampMs <= Date.now()) await show(notification);
      else scheduled.set(notification.id, { ...notification, timestampMs, isExact: areAlarmsExact });
    },
    cancel,
    async cancelAll() {
      scheduled.clear();
      shown.length = 0;
    },
    getInitialUrl: async () => initialUrl,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    /** One entry per `show` call, so that a repeated notification is visible to a test. */
    getShown: () => [...shown],
    getScheduled: () => [...scheduled.values()],
    tap(id) {
      const { url } = shown.find((notification) => notification.id === id);
      tapListeners.forEach((listener) => listener(url));
    },
    setPermissionAnswer(status) {
      permissionAnswer = status;
    },
  };
}
