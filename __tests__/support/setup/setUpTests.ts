import { format } from 'node:util';

import { runCleanupTasks } from '../cleanupTasks';

// A test that expects console output replaces the method with `jest.spyOn`.
const consoleMessages = [];
for (const method of ['error', 'warn']) {
  console[method] = (...values) => consoleMessages.push(`console.${method}: ${format(...values)}`);
}

afterEach(async () => {
  await runCleanupTasks();
  const unexpectedMessages = consoleMessages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
