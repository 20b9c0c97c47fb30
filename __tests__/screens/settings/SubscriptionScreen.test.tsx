import { CallableError } from '../../../src/lib/callables/CallableError';
import { readServerDocument, writeServerDocument } from '../../support/backend/serverData';
import { createTestDevice } from '../../support/createTestDevice';
import { pressBackButton } from '../../support/nativeHeader';
import { renderHome } from '../../support/renderHome';
import { pressButton, pressControl } from '../../support/userActions';

async function renderSubscription(options = {}) {
  const app = await renderHome(options);
  await app.findByText(/^Backed up/);
  await pressButton(app, 'Subscribe');
  await app.findByText('What you get');
  return app;
}

describe('SubscriptionScreen', () => {
  it('records the selected plan on the server', async () => {
    const app = await renderSubscription();

    await pressControl(app, 'radio', /Monthly/);
    await pressButton(app, 'Subscribe');

    await app.findByText('You’re subscribed');
    const { subscription } = await readServerDocument(`users/${app.account.uid}`);
    expect(subscription.productId).toBe('keelbook.monthly');
  });

  it('leaves the entitlement unchanged after a refusal', async () => {
    const app = await renderSubscription();
    app.device.services.billing.queueOutcome('refused');

    await pressButton(app, 'Subscribe');

    await app.findByText(/refused the payment/);
    expect(app.getByText('Free trial: 14 days left')).toBeVisible();
  });

  it('shows a slow purchase as pending on Home', async () => {
    const app = await renderSubscription();
    app.device.services.billing.queueOutcome(new Promise(() => undefined));

    await pressButton(app, 'Subscribe');
    await pressBackButton(app);

    expect(await app.findByText('Waiting for the app store…')).toBeVisible();
  });

  it('completes a pending purchase at the sync after its approval', async () => {
    const app = await renderSubscription();
    const { billing, push } = app.device.services;
    billing.queueOutcome('pending');
    await pressButton(app, 'Subscribe');
    await app.findByText('Waiting for the app store…');

    await billing.approvePendingPurchase();
    push.deliverMessage();

    await app.findByText('You’re subscribed');
    expect(app.queryByText('Waiting for the app store…')).toBeNull();
  });

  it('shows a purchase as pending when the account refresh fails', async () => {
    const app = await renderSubscription();
    jest
      .spyOn(app.device.services.cloudFunctions, 'callFunction')
      .mockRejectedValue(new CallableError('getAccount', 'timeout'));

    await pressButton(app, 'Subscribe');

    expect(await app.findByText(/You don’t need to pay again/)).toBeVisible();
  });

  it('restores a purchase of another phone', async () => {
    const app = await renderSubscription();
    await app.account.callFunction('recordFakePurchase', { productId: 'keelbook.yearly' });
    await writeServerDocument(`users/${app.account.uid}`, { subscription: null });

    await pressButton(app, 'Restore purchases');

    expect(await app.findByText('You’re subscribed')).toBeVisible();
  });

  it('automatically restores a purchase of this device that the server lacks', async () => {
    const app = await renderSubscription();
    await app.device.services.billing.purchase('keelbook.yearly');
    await writeServerDocument(`users/${app.account.uid}`, { subscription: null });

    app.device.services.push.deliverMessage();

    expect(await app.findByText('You’re subscribed')).toBeVisible();
  });

  it('reports that there is no purchase to restore', async () => {
    const app = await renderSubscription();

    await pressButton(app, 'Restore purchases');

    expect(await app.findByText(/No subscription was found/)).toBeVisible();
  });

  it('disables the purchase while offline', async () => {
    const app = await renderSubscription();

    app.device.services.connectivity.setOnline(false);

    await app.findByText(/Connect to subscribe/);
    expect(app.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('reports that purchases are unavailable when billing is null', async () => {
    const app = await renderSubscription({ device: createTestDevice({ billing: null }) });

    expect(app.getByText(/Purchases aren’t available/)).toBeVisible();
    expect(app.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});
