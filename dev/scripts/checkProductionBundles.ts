import { readFile } from 'node:fs/promises';

import { findDevelopmentSources } from './findDevelopmentSources';
import { runScript } from './runScript';

runScript(async () => {
  const sourceMapPaths = process.argv.slice(2);
  if (sourceMapPaths.length === 0) {
    throw new Error('Usage: checkProductionBundles.ts <source map>...');
  }

  for (const sourceMapPath of sourceMapPaths) {
    const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
    const developmentSources = findDevelopmentSources(sources);
    if (developmentSources.length > 0) {
      throw new Error(`${sourceMapPath} contains ${developmentSources.join(', ')}`);
    }
    console.log(`${sourceMapPath}: ${sources.length} sources, none from dev/`);
  }
  return 0;
});
