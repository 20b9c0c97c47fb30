import { expireTrial } from '../../support/backend/serverData';
import { loadDeviceVault } from '../../support/deviceVault';
import { provisionDevice } from '../../support/provisionDevice';
import { renderApp } from '../../support/renderApp';
import { renderHome } from '../../support/renderHome';
import { openTab, pressButton, pressControl } from '../../support/userActions';
import { waitUntil } from '../../support/waitUntil';

const PASSPORT = { name: 'Passport', category: 'passport', expiryDate: '2099-01-01' };
const EXPIRED_VISA = {
  name: 'Schengen visa',
  category: 'visa',
  issueDate: null,
  expiryDate: '2020-01-01',
};
const VAULT = { documents: [PASSPORT], voyages: [{ vesselName: 'Baltic Trader' }] };

async function openCvBuilder(app) {
  await openTab(app, 'Sea service');
  await pressButton(app, 'Build my CV');
  return app;
}

function waitForPrintedHtml(app) {
  return waitUntil(() => app.device.services.pdfPrinter.printedHtml[0]);
}

it('omits a section from the PDF after the user switches it off', async () => {
  const app = await openCvBuilder(await renderHome(VAULT));

  await pressButton(app, /Sections/);
  await pressControl(app, 'switch', 'Sea service');
  await app.findByRole('switch', { name: 'Sea service', checked: false });
  await pressButton(app, 'Close');
  await pressButton(app, 'Export PDF');

  expect(await waitForPrintedHtml(app)).not.toContain('Baltic Trader');
});

it('asks for the sign-off of an earlier voyage that is still open', async () => {
  const voyages = [
    { vesselName: 'Halden Bay', signOn: '2024-03-01', signOff: null },
    { vesselName: 'Baltic Trader', signOn: '2025-08-01', signOff: null },
  ];

  const app = await openCvBuilder(await renderHome({ voyages }));
  await app.findByRole('button', { name: 'Export PDF' });

  expect(app.getByText('You are still signed on to Halden Bay.')).toBeVisible();
});

it('reports a printer failure', async () => {
  const app = await openCvBuilder(await renderHome(VAULT));
  jest.spyOn(app.device.services.pdfPrinter, 'printToPdf').mockRejectedValue(new Error('ENOSPC'));

  await pressButton(app, 'Export PDF');

  expect(await app.findByText(/Couldn’t create the PDF/)).toBeOnTheScreen();
});

describe('Export PDF with an expired document', () => {
  let app;

  beforeEach(async () => {
    app = await openCvBuilder(await renderHome({ ...VAULT, documents: [PASSPORT, EXPIRED_VISA] }));
    await pressButton(app, 'Export PDF');
  });

  it('names the document before printing', async () => {
    expect(await app.findByText('Expired 1 Jan 2020')).toBeOnTheScreen();
    expect(app.device.services.pdfPrinter.printedHtml).toEqual([]);
  });

  it('can omit the document', async () => {
    await pressButton(app, 'Export without expired documents');

    expect(await waitForPrintedHtml(app)).not.toContain('Schengen visa');
  });

  it('can include the document', async () => {
    await pressButton(app, 'Export everything');

    expect(await waitForPrintedHtml(app)).toContain('Schengen visa');
  });
});

describe('after the trial', () => {
  let app;

  beforeEach(async () => {
    const { device, account } = await provisionDevice(VAULT);
    await expireTrial(account.uid);
    await (await loadDeviceVault(device)).account.getState().refreshAccount();
    app = await openCvBuilder(await renderApp(device));
  });

  it('still shows the preview', async () => {
    expect(await app.findByText('Travel documents')).toBeOnTheScreen();
  });

  it('offers a subscription instead of exporting', async () => {
    await pressButton(app, 'Export PDF');

    expect(await app.findByText('Subscribe to export your CV')).toBeOnTheScreen();
    expect(app.device.services.pdfPrinter.printedHtml).toEqual([]);
  });
});
