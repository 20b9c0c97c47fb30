import { build } from 'esbuild';
import { isBuiltin } from 'node:module';

import { createBuildOptions } from '../../functions/buildOptions';
import { dependencies } from '../../functions/package.json';

function isDeclaredDependency(importPath) {
  return Object.keys(dependencies).some((name) => `${importPath}/`.startsWith(`${name}/`));
}

describe('the deployed functions package', () => {
  it('pins every dependency to an exact version', () => {
    const ranges = Object.values(dependencies).filter(
      (version) => !/^\d+\.\d+\.\d+$/.test(version),
    );

    expect(ranges).toEqual([]);
  });

  it('imports only built-in modules and its own dependencies', async () => {
    const options = createBuildOptions(require.resolve('../../functions/src/index.ts'), 'dist');

    const { metafile } = await build({ ...options, write: false, metafile: true });

    const importPaths = metafile.outputs['dist/index.js'].imports.map(({ path }) => path);
    expect(importPaths).toContain('nodemailer');
    expect(importPaths.filter((path) => !isBuiltin(path) && !isDeclaredDependency(path))).toEqual(
      [],
    );
  });
});
