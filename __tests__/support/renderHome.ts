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

/** The app launches offline, so the seeded records stay pending. */
export async function renderOfflineHome(options = {}) {
  const { device } = await provisionDevice(options);
  device.services.connectivity.setOnline(false);
  const app = await renderApp(device);
  await findHome(app);
  return app;
}
