/** A stand-in for src/native/backgroundTask.js whose tasks run only when a test calls `runRegisteredTasks`. */
export function createBackgroundTask() {
  const tasks = new Map();
  const registeredNames = new Set();

  return {
    define(name, runTask) {
      tasks.set(name, runTask);
    },
    async register(name) {
      registeredNames.add(name);
    },
    async unregister(name) {
      registeredNames.delete(name);
    },

    getRegisteredNames: () => [...registeredNames],
    runRegisteredTasks: () => Promise.all([...registeredNames].map((name) => tasks.get(name)())),
  };
}
