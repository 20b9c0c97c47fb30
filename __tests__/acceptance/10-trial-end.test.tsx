import { MILLISECONDS_PER_DAY } from '../../src/lib/dates/isoDate';
import { openScan } from '../support/documentFlows';
import { getHeaderTitle, pressBackButton } from '../support/nativeHeader';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';
import { renderHome } from '../support/renderHome';
import { openSetting } from '../support/settingsFlows';
import { openTab, pressButton } from '../support/userActions';
import { createExpiredAccount } from '../support/vaultAccount';
import { waitForSharedFile } from '../support/waitForSharedFile';
import { waitUntil } from '../support/waitUntil';

async function renderOnDay15() {
  return renderHome({
    account: await createExpiredAccount(),
    documents: [{ name: 'ENG1', number: 'M-1234', expiryDate: '2099-01-01' }],
  });
}

describe('day 15 without a subscription', () => {
  it('locks Scan', async () => {
    const app = await renderOnDay15();

    await openScan(app);

    expect(await app.findByText('Subscribe to scan documents')).toBeVisible();
  });

  it('locks Scan from the cached trial start on a phone that stayed offline', async () => {
    const { device } = await provisionDevice({ documents: [{}] });
    device.services.connectivity.setOnline(false);
    device.services.clock.advanceTime(14.5 * MILLISECONDS_PER_DAY);
    const app = await renderApp(device);

    await openScan(app);

    expect(await app.findByText('Subscribe to scan documents')).toBeVisible();
  });

  it('shows an existing document', async () => {
    const app = await renderOnDay15();

    await openTab(app, 'Vault');
    await pressButton(app, /ENG1/);

    expect(await app.findByText('M-1234')).toBeVisible();
  });

  it('schedules alerts', async () => {
    const { notifications } = (await renderOnDay15()).device.services;

    await waitUntil(() => notifications.listScheduled().length >= 4);

    expect(notifications.listScheduled()).toHaveLength(4);
  });

  it('syncs', async () => {
    const app = await renderOnDay15();

    expect(await app.findByText(/^Backed up/)).toBeVisible();
  });

  it('exports the vault', async () => {
    const app = await renderOnDay15();

    await openSetting(app, 'Export and import');
    await pressButton(app, 'Export all data');

    const sharedFile = await waitForSharedFile(app);
    expect(sharedFile.mimeType).toBe('application/zip');
  });

  it('unlocks Scan after a purchase', async () => {
    const app = await renderOnDay15();
    await openScan(app);

    await pressButton(app, 'Subscribe');
    await app.findByText('Choose a plan');
    await pressButton(app, 'Subscribe');
    await app.findByText('You’re subscribed');
    await pressBackButton(app);

    expect(getHeaderTitle(app)).toBe('Scan a document');
    expect(app.queryByText('Subscribe to scan documents')).toBeNull();
  });
});
