import { renderApp } from '../../support/renderApp';
import { loadDeviceVault, provisionDevice, uploadDeviceVault } from '../../support/renderHome';
import { pressButton } from '../../support/userActions';

async function loadRecordState(device) {
  return (await loadDeviceVault(device)).records.getState();
}

/** One device sets the number to "EARLIER", then the other runs `applyLaterEdit`. */
async function renderConflictReview(applyLaterEdit) {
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

it('shows both copies and marks only the differing field', async () => {
  const app = await renderConflictReview(changeNumber);

  const markedRows = await app.findAllByLabelText(/The versions differ here/);

  expect(markedRows).toHaveLength(2);
  expect(markedRows[0]).toHaveTextContent(/LATER/);
  expect(markedRows[1]).toHaveTextContent(/EARLIER/);
});

it.each([
  ['Keep the version in use', 'LATER'],
  ['Keep the other version', 'EARLIER'],
])('resolves the conflict on "%s"', async (buttonName, number) => {
  const app = await renderConflictReview(changeNumber);

  await pressButton(app, buttonName);
  await pressButton(app, 'Discard it');

  await app.findByText('Last sync');
  expect(await loadRecordState(app.device)).toMatchObject({
    documents: [{ number }],
    conflicts: [],
  });
});

it('restores an edited document that the other device deleted', async () => {
  const app = await renderConflictReview(({ deleteRecord, documents }) =>
    deleteRecord('document', documents[0]),
  );

  await pressButton(app, 'Bring it back');

  await app.findByText('Last sync');
  expect((await loadRecordState(app.device)).documents).toMatchObject([{ number: 'EARLIER' }]);
});
