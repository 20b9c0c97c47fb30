import { getReply } from '../../support/assistant/getReply';
import { buildVoyageContent } from '../../support/builders';

const OPEN_VOYAGE = { signOn: '2026-10-01', signOff: null };

function getReplyForVoyages(question, ...voyageOverrides) {
  return getReply(question, { vault: { voyages: voyageOverrides.map(buildVoyageContent) } });
}

it('counts overlapping days once', () => {
  const reply = getReplyForVoyages(
    'Total sea time',
    {},
    { signOn: '2025-06-01', signOff: '2025-10-01' },
  );

  expect(reply).toBe('Your total sea time is 274 days. In 30-day months, that is 9 months 4 days.');
});

it('separates served days from planned days', () => {
  expect(getReply('Sea time on tankers')).toMatch(/is 201 days.*So far you have served 101 days/);
});

it('counts only the days inside a named period', () => {
  const reply = getReplyForVoyages('Sea time in 2025', {
    signOn: '2024-12-01',
    signOff: '2025-01-10',
  });

  expect(reply).toBe('Your sea time (1 Jan 2025 – 31 Dec 2025) is 10 days.');
});

it.each(['Junior Engineer', 'Cadet'])('filters by the typed rank %s', (rank) => {
  expect(getReplyForVoyages(`Sea time as ${rank}`, { rank }, OPEN_VOYAGE)).toContain(
    `(${rank}) is 181 days`,
  );
});

it.each([
  ['no voyage is active', {}, 'no current contract'],
  ['plannedSignOff is null', OPEN_VOYAGE, 'no planned sign-off date'],
  [
    'plannedSignOff has passed',
    { ...OPEN_VOYAGE, plannedSignOff: '2027-01-01' },
    'was planned to end on 1 Jan 2027',
  ],
])('explains the missing countdown when %s', (_description, voyage, expectedText) => {
  expect(getReplyForVoyages('How many days are left?', voyage)).toContain(expectedText);
});

it('uses the saved target rank for promotion', () => {
  expect(getReply('How far am I from promotion?', { vault: { targetRank: 'master' } })).toMatch(
    /^Toward Master, you have 307 of the 1,080 days/,
  );
});

it('says that a rank has no sea time requirement', () => {
  expect(getReply('When can I become bosun?')).toBe(
    'Keelbook has no sea time requirement for Bosun.',
  );
});

it('reports insufficient sea time for revalidation', () => {
  expect(getReplyForVoyages('Can I revalidate?', {})).toMatch(
    /^You don’t have enough sea time yet/,
  );
});

it('does not take an upcoming voyage for the last vessel', () => {
  const upcomingVoyage = { vesselName: 'Future Star', signOn: '2027-05-01', signOff: null };

  expect(getReplyForVoyages('My last vessel?', {}, upcomingVoyage)).toMatch(
    /^The last vessel you signed off from is Baltic Trader/,
  );
});
