import { waitFor } from '@testing-library/react-native';

import { createTranslator } from '../../src/lib/localization/createTranslator';
import { loadMessages } from '../../src/lib/localization/messages';
import { getHeaderTitle } from '../support/nativeHeader';
import { renderHome } from '../support/renderHome';
import { findHome } from '../support/sessionFlows';
import { openSetting } from '../support/settingsFlows';
import { openTab, pressButton, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

const TAB_KEYS = Object.keys(loadMessages('en').tabs).map((tabName) => `tabs.${tabName}`);
const english = createTranslator('en');
const vietnamese = createTranslator('vi');

function listMessageTexts(messages) {
  return typeof messages === 'string'
    ? [messages]
    : Object.values(messages).flatMap(listMessageTexts);
}

/** Returns the visible texts that are an English message and not also a Vietnamese one. */
function listEnglishTexts(app) {
  const englishTexts = new Set(listMessageTexts(loadMessages('en')));
  const vietnameseTexts = new Set(listMessageTexts(loadMessages('vi')));
  return app
    .getAllByText(/./)
    .map(({ props }) => props.children)
    .filter((text) => englishTexts.has(text) && !vietnameseTexts.has(text));
}

function renderEnglishVault() {
  return renderHome({
    documents: [{ name: 'ENG1', expiryDate: '2099-01-31', alertWindowDays: 90 }],
    voyages: [{ vesselName: 'Nordic Aurora' }],
    aiConsent: 'granted',
  });
}

async function selectVietnamese(app) {
  await openSetting(app, 'Language');
  await pressControl(app, 'radio', 'Tiếng Việt');
  await app.findByRole('heading', { name: 'Cài đặt' });
}

describe('switching to Vietnamese', () => {
  it.each(TAB_KEYS)('translates the mounted screen of %s without a restart', async (tabKey) => {
    const app = await renderEnglishVault();
    await openTab(app, english.t(tabKey));
    expect(listEnglishTexts(app)).toContain(english.t(tabKey));

    await selectVietnamese(app);
    await openTab(app, vietnamese.t(tabKey));

    expect(await app.findByRole('heading', { name: vietnamese.t(tabKey) })).toBeVisible();
    expect(listEnglishTexts(app)).toEqual([]);
  });

  it('translates a pushed screen and its native header', async () => {
    const app = await renderEnglishVault();
    await selectVietnamese(app);

    await pressButton(app, vietnamese.t('screenTitles.profile'));

    expect(getHeaderTitle(app)).toBe(vietnamese.t('screenTitles.profile'));
    expect(listEnglishTexts(app)).toEqual([]);
  });

  it('translates an open header when the device language changes', async () => {
    const app = await renderEnglishVault();
    const { operatingSystem, appLifecycle } = app.device.services;
    await openSetting(app, 'Profile');

    appLifecycle.setState('background');
    operatingSystem.languageTags = ['vi-VN'];
    appLifecycle.setState('active');

    await app.findByRole('button', { name: vietnamese.t('common.save') });
    expect(getHeaderTitle(app)).toBe(vietnamese.t('screenTitles.profile'));
  });

  it('translates the alerts that are already scheduled', async () => {
    const app = await renderEnglishVault();
    const { notifications } = app.device.services;
    await waitUntil(() => notifications.listScheduled().length === 4);

    await selectVietnamese(app);

    const date = vietnamese.formatDate('2099-01-31');
    await waitFor(() =>
      expect(notifications.listScheduled().map(({ body }) => body)).toEqual([
        ...[90, 30, 7].map((count) => vietnamese.t('alerts.expiresInDays', { count, date })),
        vietnamese.t('alerts.expiresToday', { date }),
      ]),
    );
    expect(notifications.getChannelName()).toBe(vietnamese.t('alerts.channelName'));
  });

  it('persists after a restart', async () => {
    const firstLaunch = await renderEnglishVault();
    await selectVietnamese(firstLaunch);

    const app = await firstLaunch.restart();

    expect(await findHome(app)).toHaveAccessibleName(vietnamese.t('tabs.home'));
  });
});
