import { readFirebaseSettings } from '../../../src/services/firebase/readFirebaseSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-project',
};

beforeEach(() => Object.assign(process.env, VARIABLES));

it('reads the settings from the environment', () => {
  expect(readFirebaseSettings()).toEqual({ apiKey: 'api-key', projectId: 'demo-project' });
});

it.each(Object.keys(VARIABLES))('names %s in the error when it is empty', (name) => {
  Object.assign(process.env, { [name]: '' });

  expect(readFirebaseSettings).toThrow(name);
});
