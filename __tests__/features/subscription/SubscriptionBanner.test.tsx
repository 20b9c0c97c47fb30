import { getTimeDaysAgo, setTrialStart } from '../../support/backend/serverData';
import { renderHome } from '../../support/renderHome';
import { createVaultAccount } from '../../support/vaultAccount';

describe('SubscriptionBanner', () => {
  it('counts from the trialStart of the server on a new installation', async () => {
    const account = await createVaultAccount();
    await setTrialStart(account.uid, getTimeDaysAgo(5));

    const app = await renderHome({ account });

    expect(await app.findByText('Free trial: 9 days left')).toBeVisible();
  });

  it('warns when the trial ends before the planned sign-off', async () => {
    const app = await renderHome({ voyages: [{ signOff: null, plannedSignOff: '2099-04-18' }] });

    expect(await app.findByText(/trial ends before your sign-off on 18 Apr 2099/)).toBeVisible();
  });
});
