import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { DEFAULT_PREFERENCES } from '../../src/lib/preferences/preferences';
import { createPreferencesStore } from '../../src/store/preferencesStore';

it('replaces malformed preferences with the defaults, so that the app still starts', async () => {
  const services = createFakeDeviceServices();
  await services.keyValueStorage.setItem('preferences', '{"langu');
  const preferencesStore = createPreferencesStore(services);

  await preferencesStore.getState().loadPreferences();

  expect(preferencesStore.getState().preferences).toEqual(DEFAULT_PREFERENCES);
});

it('applies both of two concurrent updates', async () => {
  const preferencesStore = createPreferencesStore(createFakeDeviceServices());
  const { updatePreferences } = preferencesStore.getState();

  await Promise.all([updatePreferences({ language: 'vi' }), updatePreferences({ theme: 'dark' })]);

  expect(preferencesStore.getState().preferences).toMatchObject({ language: 'vi', theme: 'dark' });
});
