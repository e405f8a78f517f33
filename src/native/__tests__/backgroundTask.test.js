import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

test.each([
  ['resolves', () => Promise.resolve(), 'Success'],
  ['rejects', () => Promise.reject(new Error('offline')), 'Failed'],
])('a task that %s reports its result to the system', async (_outcome, runTask, expectedResult) => {
  backgroundTask.define('refresh', runTask);
  const [, executeTask] = defineTask.mock.lastCall;
  expect(BackgroundTaskResult[await executeTask()]).toBe(expectedResult);
});

test('register requests the shortest interval, in minutes', async () => {
  await backgroundTask.register('refresh');
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 15 });
});
