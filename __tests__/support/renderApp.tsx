import { renderAsync, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../App';
import { registerCleanup } from './cleanupTasks';
import { createTestDevice } from './createTestDevice';

// Testing Library sends events only to its latest root, so all devices share one root.
const servicesByDeviceName = new Map();
let root = null;

async function renderMountedApps() {
  const tree = (
    <View>
      {[...servicesByDeviceName].map(([deviceName, services]) => (
        <View key={deviceName} testID={deviceName}>
          <App services={services} />
        </View>
      ))}
    </View>
  );
  if (root) return root.rerenderAsync(tree);

  root = await renderAsync(tree);
  registerCleanup(async () => {
    await root.unmountAsync();
    root = null;
    servicesByDeviceName.clear();
  });
}

/** Launches the whole app on `device`. Resolves to Testing Library's queries for that app. */
export async function renderApp(device = createTestDevice()) {
  // Network responses update the stores at any time, so React schedules renders as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  servicesByDeviceName.set(device.name, device.services);
  await renderMountedApps();

  async function unmount() {
    servicesByDeviceName.delete(device.name);
    await renderMountedApps();
  }

  /** Resolves to the queries for a new launch, which has only the device's storage. */
  async function restart() {
    await unmount();
    await device.restart();
    return renderApp(device);
  }

  const container = root.getByTestId(device.name, { includeHiddenElements: true });
  return { ...within(container), container, device, unmount, restart };
}
