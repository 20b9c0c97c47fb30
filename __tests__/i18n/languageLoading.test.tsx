import * as messages from '../../src/lib/localization/messages';
import { provisionDevice } from '../support/provisionDevice';
import { renderApp } from '../support/renderApp';

it('loads only the active language between launch and Home', async () => {
  const plannedContract = {
    signOn: '2099-07-01',
    contractMonths: 6,
    rank: 'secondOfficer',
    vesselType: 'tanker',
    flag: 'LR',
  };
  const { device } = await provisionDevice({
    documents: [{ category: 'flagEndorsement' }],
    voyages: [{}],
    profile: { plannedContract },
  });
  device.services.operatingSystem.languageTags = ['vi-VN'];
  const { tabs } = messages.loadMessages('vi');
  const loadMessages = jest.spyOn(messages, 'loadMessages');

  const app = await renderApp(device);
  await app.findByRole('heading', { name: tabs.home });

  expect(new Set(loadMessages.mock.calls.flat())).toEqual(new Set(['vi']));
});
