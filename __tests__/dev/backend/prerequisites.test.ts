import { assertPrerequisitesInstalled } from '../../../dev/backend/prerequisites';

describe('assertPrerequisitesInstalled', () => {
  it.each(['Java', 'the Firebase CLI'])('names %s when it is not on PATH', (name) => {
    expect(() => assertPrerequisitesInstalled({ PATH: __dirname })).toThrow(
      `Missing prerequisite: ${name}`,
    );
  });
});
