// Jest runs these hooks before those of a test file and of the Testing Library.
import { format } from 'node:util';

import { cleanupAsync } from '@testing-library/react-native/pure';

const loggedMessages = [];

// A test that expects a message replaces the method with `jest.spyOn`.
for (const method of ['error', 'warn']) {
  const logMessage = console[method];
  console[method] = (...args) => {
    loggedMessages.push(format(...args));
    logMessage(...args);
  };
}

afterEach(async () => {
  // The library's own cleanup first yields to the event loop, where timers would update the app outside `act`.
  await cleanupAsync();
  if (loggedMessages.length > 0) {
    throw new Error(`The test logged an error or a warning:\n${loggedMessages.splice(0).join('\n')}`);
  }
});
