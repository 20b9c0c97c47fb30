import { format } from 'node:util';

import { runCleanupTasks } from '../cleanupTasks';

// react-native-toast-notifications renders React Native's own SafeAreaView.
const TOAST_LIBRARY_WARNING = 'SafeAreaView has been deprecated';

// A test that expects console output replaces the method with `jest.spyOn`.
const consoleMessages = [];
for (const method of ['error', 'warn']) {
  console[method] = (...values) => consoleMessages.push(`console.${method}: ${format(...values)}`);
}

afterEach(async () => {
  await runCleanupTasks();
  const unexpectedMessages = consoleMessages
    .splice(0)
    .filter((message) => !message.includes(TOAST_LIBRARY_WARNING));
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
