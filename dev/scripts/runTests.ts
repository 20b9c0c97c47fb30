import { runWithTemporaryBackend } from '../backend/runWithTemporaryBackend';
import { runNodeProcess } from './runNodeProcess';
import { runScript } from './runScript';

runScript(() =>
  runWithTemporaryBackend((clientOptions) =>
    runNodeProcess([require.resolve('jest/bin/jest'), ...process.argv.slice(2)], clientOptions),
  ),
);
