import { getReply } from '../../support/assistant/getReply';
import { buildDocument } from '../../support/builders';

const PLANNED_CONTRACT = {
  signOn: '2027-06-10',
  contractMonths: 4,
  rank: 'chiefOfficer',
  vesselType: 'bulk',
  flag: 'MT',
};

it.each([
  ['I join on 1 July for 6 months', '1 Jul 2027 to 1 Jan 2028'],
  ['I join on 3 January for 6 months', '3 Jan 2028 to 3 Jul 2028'],
  ['I join on 1 July, 9 +/- 1 months', '1 Jul 2027 to 1 May 2028'],
  ['I join on 1 July for 4-6 months', '1 Jul 2027 to 1 Jan 2028'],
  ['I join on 2027-07-01 for 90 days', '1 Jul 2027 to 29 Sep'],
  ['I join tomorrow for 5 weeks', '9 Jan 2027 to 13 Feb 2027'],
  ['I join mid March next year for 2 months', '15 Mar 2028 to 15 May 2028'],
])('parses the contract dates in "%s"', (question, expectedPeriod) => {
  expect(getReply(question)).toContain(`I checked a contract from ${expectedPeriod}`);
});

it.each(['I join on 31 February', 'I join after Christmas', 'I join on the 15th'])(
  'declines the invalid or incomplete date in "%s"',
  (question) => {
    expect(getReply(question)).toMatch(/^I couldn’t work out the dates/);
  },
);

it('states how it parsed an ambiguous date', () => {
  expect(getReply('I join on 03/04')).toMatch(/^I read “03\/04” as 3 Apr 2027/);
});

it('states the sign-on day and the length that it assumed', () => {
  expect(getReply('I join in May')).toContain(
    'I assumed you join on 1 May 2027. I assumed the contract lasts 6 months.',
  );
});

it('defaults to the planned contract', () => {
  const reply = getReply('Am I ready?', { vault: { plannedContract: PLANNED_CONTRACT } });

  expect(reply).toMatch(/from 10 Jun 2027 to 10 Oct 2027.*Chief Officer · Bulk carrier · Malta/);
});

it('reports a saved contract length as saved, not assumed', () => {
  const reply = getReply('I join on 1 July', { vault: { plannedContract: PLANNED_CONTRACT } });

  expect(reply).toContain('to 1 Nov 2027. The contract length is the one you saved.');
  expect(reply).not.toContain('I assumed');
});

it('omits a dismissed requirement', () => {
  expect(getReply('Am I ready?')).toContain('Radar');
  expect(getReply('Am I ready?', { vault: { dismissedRequirementIds: ['radar'] } })).not.toContain(
    'Radar',
  );
});

it('counts a linked document', () => {
  const document = buildDocument({ name: 'Kurs 7', category: 'other' });
  const vault = { documents: [document], linkedDocumentIds: { radar: document.id } };

  expect(getReply('Am I ready?', { vault })).not.toContain('Radar');
});
