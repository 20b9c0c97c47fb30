import { getHeaderTitle, pressBackButton } from '../../support/nativeHeader';
import { BASIC_DOCUMENT_FIELDS } from '../../support/readinessFixtures';
import { renderHome } from '../../support/renderHome';
import { pickDate, pressButton, pressControl } from '../../support/userActions';

const plannedContract = {
  signOn: '2090-07-01',
  contractMonths: 6,
  rank: 'chiefCook',
  vesselType: 'bulk',
  flag: 'LR',
};
const MISSING_ITEM_MENU = 'Options for Ship’s Cook certificate';

let app;

beforeEach(async () => {
  app = await renderHome({
    profile: { plannedContract },
    documents: [
      ...BASIC_DOCUMENT_FIELDS,
      { name: 'Galley diploma', category: 'other', expiryDate: '2095-11-09' },
    ],
  });
  await pressButton(app, /Next sign-on/);
});

it('lists a document that expires on board after the sign-on date changes', async () => {
  await pickDate(app, 'Sign-on', '2095-07-01');

  expect(await app.findByText('9 Nov 2095, 53 days before sign-off')).toBeOnTheScreen();
});

it('shows the result for the saved contract on Home', async () => {
  await pickDate(app, 'Sign-on', '2095-07-01');
  await pressBackButton(app);

  expect(await app.findByText('2 to fix')).toBeOnTheScreen();
});

it('opens Scan from a missing requirement', async () => {
  await pressButton(app, /Not found in your vault/);

  expect(getHeaderTitle(app)).toBe('Scan a document');
});

it('opens the document of a covered requirement', async () => {
  await pressButton(app, /5 required documents/);
  await pressButton(app, 'ENG1');

  expect(getHeaderTitle(app)).toBe('ENG1');
});

it('is ready after the user dismisses the missing requirement', async () => {
  await pressButton(app, MISSING_ITEM_MENU);
  await pressButton(app, 'I don’t need this');

  expect(await app.findByText('Ready to sign on')).toBeOnTheScreen();
});

it('restores a dismissed requirement', async () => {
  await pressButton(app, MISSING_ITEM_MENU);
  await pressButton(app, 'I don’t need this');
  await pressButton(app, /^Undo/);

  expect(await app.findByText('Not ready yet')).toBeOnTheScreen();
});

it('is ready after the user links a document to the missing requirement', async () => {
  await pressButton(app, MISSING_ITEM_MENU);
  await pressButton(app, /I have it/);
  await pressControl(app, 'radio', /Galley diploma/);

  expect(await app.findByText('Ready to sign on')).toBeOnTheScreen();
});

it('preselects the required documents in Share copies', async () => {
  await pressButton(app, 'Share copies');

  expect(await app.findByText('5 selected')).toBeOnTheScreen();
});
