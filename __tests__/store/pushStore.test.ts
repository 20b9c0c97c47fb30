import { createStore } from 'zustand/vanilla';

import { createFakePush } from '../../dev/FakePush';
import { createFakeLogger } from '../../dev/fakes/createFakeLogger';
import { yieldToEventLoop } from '../../src/lib/async/yieldToEventLoop';
import { createPushStore } from '../../src/store/pushStore';

function startMessaging() {
  const push = createFakePush();
  const requestSync = jest.fn();
  const sync = createStore(() => ({ lastSyncAt: null, requestSync }));
  const store = createPushStore({ services: { push, logger: createFakeLogger() } }, { sync });
  const stopMessaging = store.getState().startPushMessaging();

  async function completeSync(lastSyncAt) {
    sync.setState({ lastSyncAt });
    await yieldToEventLoop();
  }

  return { push, requestSync, completeSync, stopMessaging };
}

describe('startPushMessaging', () => {
  it('registers once across successful syncs', async () => {
    const { push, completeSync } = startMessaging();

    await completeSync('2027-01-08T00:00:00.000Z');
    await completeSync('2027-01-08T00:01:00.000Z');

    expect(push.registrationCount).toBe(1);
  });

  it('retries a failed registration after the next sync', async () => {
    const { push, completeSync } = startMessaging();
    jest.spyOn(push, 'register').mockRejectedValueOnce(new Error('Service unavailable'));
    await completeSync('2027-01-08T00:00:00.000Z');

    await completeSync('2027-01-08T00:01:00.000Z');

    expect(push.registrationCount).toBe(1);
  });

  it('requests a sync for a message', () => {
    const { push, requestSync } = startMessaging();

    push.deliverMessage();

    expect(requestSync).toHaveBeenCalledTimes(1);
  });

  it('ignores messages once stopped', () => {
    const { push, requestSync, stopMessaging } = startMessaging();
    stopMessaging();

    push.deliverMessage();

    expect(requestSync).not.toHaveBeenCalled();
  });
});
