import { once } from 'node:events';

import { DEVELOPMENT_BACKEND_OPTIONS } from '../backend/backendOptions';
import { runWithBackend } from '../backend/runWithBackend';
import { runScript } from './runScript';

runScript(() =>
  runWithBackend(DEVELOPMENT_BACKEND_OPTIONS, async (signal) => {
    await once(signal, 'abort');
    return 0;
  }),
);
