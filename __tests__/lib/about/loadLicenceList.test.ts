import { collectLicences } from '../../../dev/licences/collectLicences';
import { loadLicenceList } from '../../../src/lib/about/loadLicenceList';

describe('loadLicenceList', () => {
  it('matches the production dependencies (regenerate with `npm run licences`)', () => {
    expect(loadLicenceList()).toEqual(collectLicences());
  });
});
