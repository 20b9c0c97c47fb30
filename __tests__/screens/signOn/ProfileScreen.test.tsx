import { readStoredProfile } from '../../support/deviceVault';
import { pressBackButton } from '../../support/nativeHeader';
import { renderHome } from '../../support/renderHome';
import { openTab, pickDate, pressButton, selectOption, typeText } from '../../support/userActions';

let app;

beforeEach(async () => {
  app = await renderHome();
  await openTab(app, 'Sea service');
  await pressButton(app, 'Build my CV');
  await pressButton(app, /Your details/);
});

it('saves the entered fields', async () => {
  await typeText(app, 'Full name', ' Nguyễn Văn An ');
  await selectOption(app, 'Nationality', 'Vietnam');
  await pickDate(app, 'Date of birth', '1990-04-30');
  await pressButton(app, 'Save');
  await app.findByText('Profile saved');

  const profile = await readStoredProfile(app);
  expect(profile).toMatchObject({
    displayName: 'Nguyễn Văn An',
    nationality: 'VN',
    birthDate: '1990-04-30',
  });
});

it('shows the error of an invalid field', async () => {
  await typeText(app, 'E-mail', 'an@');
  await pressButton(app, 'Save');

  expect(await app.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

it('requires confirmation before discarding an edit', async () => {
  await typeText(app, 'Full name', 'An');
  await pressBackButton(app);

  expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
});
