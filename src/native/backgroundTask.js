import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest interval that Android allows. Both systems may wait longer. */
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundTask = {
  /** Call while the bundle loads: the system runs a task without rendering the app. */
  define(name, runTask) {
    defineTask(name, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },

  register: (name) => registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MIN }),

  unregister: (name) => unregisterTaskAsync(name),
};
