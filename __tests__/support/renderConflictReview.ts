import { loadRecordState, uploadDeviceVault } from './deviceVault';
import { provisionDevice } from './provisionDevice';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** One device sets the number to "EARLIER", then the other runs `applyLaterEdit`. */
export async function renderConflictReview(applyLaterEdit = changeNumber) {
  const { device, account } = await provisionDevice({ documents: [{ name: 'Yellow fever' }] });
  const { device: otherDevice } = await provisionDevice({ account });
  await uploadDeviceVault(device);
  await uploadDeviceVault(otherDevice);

  const records = await loadRecordState(device);
  await records.updateRecord('document', records.documents[0], { number: 'EARLIER' });
  otherDevice.services.clock.advanceTime(60_000);
  await applyLaterEdit(await loadRecordState(otherDevice));
  await uploadDeviceVault(otherDevice);

  const app = await renderApp(device);
  await pressButton(app, 'Review');
  await pressButton(app, /Yellow fever/);
  return app;
}

function changeNumber({ updateRecord, documents }) {
  return updateRecord('document', documents[0], { number: 'LATER' });
}
