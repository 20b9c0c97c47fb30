import { findDevelopmentSources } from '../../../dev/scripts/findDevelopmentSources';

describe('findDevelopmentSources', () => {
  it.each([
    ['Metro', '/'],
    ['esbuild', '../../'],
  ])('finds a dev/ source in a map from %s', (_bundlerName, prefix) => {
    const sources = [`${prefix}src/lib/a.ts`, `${prefix}dev/FakeBilling.ts`];

    expect(findDevelopmentSources(sources)).toEqual(['dev/FakeBilling.ts']);
  });

  it('ignores the dev directory of a dependency', () => {
    expect(findDevelopmentSources(['/src/lib/a.ts', '/node_modules/expo/dev/a.js'])).toEqual([]);
  });

  it('throws when the paths are not relative to the repository root', () => {
    expect(() => findDevelopmentSources(['/home/keelbook/src/lib/a.ts'])).toThrow('src/lib/');
  });
});
