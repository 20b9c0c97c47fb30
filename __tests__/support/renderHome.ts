import { provisionDevice } from './provisionDevice';
import { renderApp } from './renderApp';
import { findHome, unlockWithPin } from './sessionFlows';

/** Provisions a device with `options`, launches the app and unlocks it. */
export async function renderHome(options = {}) {
  const provisioned = await provisionDevice(options);
  const app = await renderApp(provisioned.device);
  if (options.pin) await unlockWithPin(app, options.pin);
  await findHome(app);
  return { ...app, ...provisioned };
}
