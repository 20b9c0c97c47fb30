import { buildSync } from 'esbuild';
import path from 'node:path';

import { createBuildOptions } from './buildOptions';

buildSync(createBuildOptions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'dist')));
