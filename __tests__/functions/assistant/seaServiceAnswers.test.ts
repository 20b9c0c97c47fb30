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

it('reports that a rank has no sea time requirement', () => {
  expect(getReply('When can I become bosun?')).toBe(
    'Keelbook has no sea time requirement for Bosun.',
  );
});

it('reports insufficient sea time for revalidation', () => {
  expect(getReplyForVoyages('Can I revalidate?', {})).toMatch(
    /^You don’t have enough sea time yet/,
  );
});

it('does not treat an upcoming voyage as the last vessel', () => {
  const upcomingVoyage = { vesselName: 'Future Star', signOn: '2027-05-01', signOff: null };

  expect(getReplyForVoyages('My last vessel?', {}, upcomingVoyage)).toMatch(
    /^The last vessel you signed off from is Baltic Trader/,
  );
});

it('reports that a vessel subtype counts as its whole type', () => {
  expect(getReply('Sea time on LNG')).toContain('I counted every vessel of that type');
});

it.each(['tankers', 'bulkers', 'container ships'])(
  'omits the subtype note for %s',
  (vesselType) => {
    expect(getReply(`Sea time on ${vesselType}`)).not.toContain('broad vessel type');
  },
);

it.each(['Sea time excluding cadet', 'Sea time not on tankers', 'Ship before Pacific Meridian'])(
  'declines an unsupported filter: %s',
  (question) => {
    expect(getReply(question)).toMatch(/^I can’t answer that/);
  },
);

it('counts every officer rank and no cadet time as officer', () => {
  expect(getReply('Sea time as officer')).toContain('(Second Officer · Third Officer) is 407 days');
});

it.each([
  ['secondOfficer', 'Chief Officer'],
  ['thirdEngineer', 'Chief Engineer'],
])('resolves "chief" for currentRank %s to %s', (currentRank, expectedRank) => {
  expect(getReply('How far to chief?', { vault: { currentRank } })).toContain(
    `Toward ${expectedRank}`,
  );
});

it('gives the last sign-off when no voyage is active', () => {
  expect(getReplyForVoyages('How long have I been at home?', {})).toContain(
    'on 30 Jun 2025. Time since then: 557 days.',
  );
});

it('puts no space between Chinese sentences', () => {
  expect(getReply('海龄', { language: 'zh' })).toContain('天。按');
});

it.each([
  'Longest contract',
  'What was my shortest voyage?',
  'Cel mai lung contract',
  'সবচেয়ে লম্বা কন্ট্রাক্ট কোনটা',
  'Pinakamahabang kontrata ko',
  'sabse lamba contract',
  'အကြာဆုံး စာချုပ်',
  'දිගම ගමන මොකක්ද',
  'Найдовший рейс',
  'Hợp đồng dài nhất',
  '最长的合同是哪个',
])('sorts the voyages by length for "%s"', (question) => {
  expect(getReply(question)).toMatch(
    /^Your voyages, from longest to shortest:.*Istros.*Nordic.*Pacific.*Baltic/s,
  );
});
