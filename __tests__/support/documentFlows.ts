import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestDevice } from './createTestDevice';
import { renderHome } from './renderHome';
import { openTab, pressButton } from './userActions';

/** Page content for tests in which no OCR runs. */
export const PAGE_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1);

export function readCertificateFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/certificates', fileName)));
}

/**
 * Like `renderHome`, on 1 September 2025 with consent and the camera permission granted. When
 * `options.extractDocument` is given, it replaces the callable.
 */
export function renderScanReadyHome({ extractDocument, ...options } = {}) {
  const device = createTestDevice();
  const { clock, camera, cloudFunctions } = device.services;
  clock.setTime(new Date(2025, 8, 1, 12));
  camera.setPermission('granted');
  const { callFunction } = cloudFunctions;
  cloudFunctions.callFunction = (name, request) =>
    name === 'extractDocument' && extractDocument
      ? extractDocument(request)
      : callFunction(name, request);
  return renderHome({ device, aiConsent: 'granted', ...options });
}

export async function openScan(app) {
  await openTab(app, 'Vault');
  await pressButton(app, 'Add a document');
}

export async function capturePage(app, bytes = PAGE_BYTES) {
  app.device.services.camera.queuePhoto(bytes);
  await pressButton(app, 'Take photo');
}

export async function scanDocument(app, bytes = PAGE_BYTES) {
  await openScan(app);
  await capturePage(app, bytes);
  await pressButton(app, 'Continue');
}

export async function openDocument(app, namePattern) {
  await openTab(app, 'Vault');
  await pressButton(app, namePattern);
}

export async function selectMenuItem(app, name) {
  await pressButton(app, 'More actions');
  await pressButton(app, name);
}

/** Presses Save and waits for the detail screen. */
export async function saveDocumentForm(app) {
  await pressButton(app, 'Save');
  await app.findByRole('button', { name: 'More actions' });
}

/** Returns the spy, so that the test can restore it. */
export function failRecordWrites(app) {
  const { keyValueStorage } = app.device.services;
  return jest.spyOn(keyValueStorage, 'multiSet').mockRejectedValue(new Error('Disk is full'));
}
