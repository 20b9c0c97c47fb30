import { readStoredVoyages } from '../../support/deviceVault';
import { renderSeaService } from '../../support/seaServiceFlows';
import { pressButton, pressControl } from '../../support/userActions';

async function previewRows(rows, encoding = 'utf8') {
  const app = await renderSeaService();
  const bytes = Buffer.from(['Ship,Rank,Joined,S/Off', ...rows].join('\n'), encoding);
  app.device.services.filePicker.queueFile('Sea service.csv', new Uint8Array(bytes));
  await pressButton(app, 'Import a spreadsheet');
  await pressButton(app, 'Choose a CSV file');
  return app;
}

it('previews the voyages without saving them', async () => {
  const app = await previewRows(['Aurora,2/O,2025-01-01,2025-06-30']);
  await app.findByText('1 Jan 2025 – 30 Jun 2025');

  expect(await readStoredVoyages(app)).toEqual([]);
});

it('imports dates in the order that the user selects', async () => {
  const app = await previewRows(['Aurora,2/O,03/04/2025,09/10/2025']);

  await pressControl(app, 'radio', '4 March 2025');
  await pressButton(app, 'Import 1 voyage');
  await app.findByText('1 voyage imported');

  expect(await readStoredVoyages(app)).toMatchObject([
    { signOn: '2025-03-04', signOff: '2025-09-10' },
  ]);
});

it('shows the line and cause of a rejected row', async () => {
  const app = await previewRows(['Aurora,2/O,2025-01-01,2025-06-30', 'Pearl,3/O,spring,']);

  expect(await app.findByRole('alert')).toHaveTextContent(
    /Line 3 · Pearl.*“spring” under “Joined” isn’t a complete date/,
  );
});

it('explains how to save a file that is not UTF-8', async () => {
  const app = await previewRows(['Bjørn,2/O,2025-01-01,2025-06-30'], 'latin1');

  expect(await app.findByText(/choose Save As, and pick “CSV UTF-8”/)).toBeOnTheScreen();
});
