import { loadRecordState } from '../../support/deviceVault';
import { renderConflictReview } from '../../support/renderConflictReview';
import { pressButton } from '../../support/userActions';

it('shows both copies and marks only the differing field', async () => {
  const app = await renderConflictReview();

  const markedRows = await app.findAllByLabelText(/The versions differ here/);

  expect(markedRows).toHaveLength(2);
  expect(markedRows[0]).toHaveTextContent(/LATER/);
  expect(markedRows[1]).toHaveTextContent(/EARLIER/);
});

it.each([
  ['Keep the version in use', 'LATER'],
  ['Keep the other version', 'EARLIER'],
])('resolves the conflict on "%s"', async (buttonName, number) => {
  const app = await renderConflictReview();

  await pressButton(app, buttonName);
  await pressButton(app, 'Discard it');

  await app.findByText('Last sync');
  expect(await loadRecordState(app.device)).toMatchObject({
    documents: [{ number }],
    conflicts: [],
  });
});

it('restores an edited document that the other device deleted', async () => {
  const app = await renderConflictReview(({ deleteRecord, documents }) =>
    deleteRecord('document', documents[0]),
  );

  await pressButton(app, 'Bring it back');

  await app.findByText('Last sync');
  expect((await loadRecordState(app.device)).documents).toMatchObject([{ number: 'EARLIER' }]);
});
