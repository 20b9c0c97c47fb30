import { getReply } from '../../support/assistant/getReply';
import { buildDocumentContent } from '../../support/builders';

function getReplyForDocuments(question, ...documentOverrides) {
  return getReply(question, { vault: { documents: documentOverrides.map(buildDocumentContent) } });
}

it('uses the stored name of a document that is mentioned by an alias', () => {
  expect(getReply('CDC number')).toBe('The number of Discharge Book is C0918273.');
});

it('finds a document that is named in the interface language', () => {
  const documents = [buildDocumentContent({ name: 'Медогляд', number: 'M-1' })];

  expect(getReply('medical number', { language: 'uk', vault: { documents } })).toContain('M-1');
});

it('does not match Medical Care as the medical certificate', () => {
  const reply = getReplyForDocuments('Is my medical valid?', {
    name: 'Medical Care',
    category: 'stcw',
  });

  expect(reply).toBe('I found no “Seafarer Medical Certificate” in your vault.');
});

it('does not answer with the visa of another country', () => {
  expect(getReply('When does my Brazil visa expire?')).toMatch(/^I found no “Visa · Brazil”/);
});

it('treats a document as valid on its expiry date', () => {
  expect(getReplyForDocuments('Anything expired?', { expiryDate: '2027-01-08' })).toBe(
    'None of your documents has expired.',
  );
});

it('reports the expiry when asked whether an expired document is held', () => {
  expect(getReply('Do I have a Panama endorsement?')).toMatch(
    /^This is in your vault, but it has expired/,
  );
});

it('reports the expiry when asked for the number of an expired document', () => {
  expect(getReply('Panama endorsement number')).toContain('expired on 27 Dec 2026');
});

it('reports a null field as not saved', () => {
  expect(getReplyForDocuments('Who issued my medical?', { issuer: null })).toBe(
    'No issuer is saved for Medical certificate.',
  );
});

it('compares a document with the sign-off date', () => {
  expect(getReply('Will my medical last until sign-off?')).toContain(
    'It does not cover you through 18 Apr 2027.',
  );
});

it('counts a duration after sign-off from the sign-off date', () => {
  expect(getReply('Is my AFF valid 3 months after sign-off?')).toContain(
    'It does not cover you through 18 Jul 2027.',
  );
});

it.each(['Do I have a medical?', 'Is my medical valid?', 'Medical number'])(
  'confirms nothing about an unreviewed scan: %s',
  (question) => {
    expect(getReplyForDocuments(question, { expiryDate: null })).toBe(
      'Medical certificate is a scan you haven’t checked yet, so I can’t confirm its details.',
    );
  },
);

it('reports the number of unreviewed scans that a list omits', () => {
  expect(getReplyForDocuments('What has expired?', {}, { name: '', expiryDate: null })).toContain(
    '1 scan is left out',
  );
});

it('omits a document that has a later issue from the renewal order', () => {
  const reply = getReplyForDocuments(
    'What should I renew first?',
    {},
    { expiryDate: '2026-06-01' },
  );

  expect(reply).toMatch(/^Nothing is due for renewal yet/);
});

describe('a list of 300 documents', () => {
  const documents = Array(300).fill({ name: 'x'.repeat(120), expiryDate: '2026-01-01' });

  it('is truncated to 2,000 characters', () => {
    const reply = getReplyForDocuments('What has expired?', ...documents);

    expect(reply.length).toBeLessThanOrEqual(2000);
  });

  it('reports the number of omitted items', () => {
    const reply = getReplyForDocuments('What has expired?', ...documents);

    expect(reply).toContain(`And ${300 - reply.match(/•/g).length} more`);
  });
});

it('names the Vault tab when there are no documents', () => {
  expect(getReplyForDocuments('What expires next?')).toContain('Add them in the Vault tab');
});

it('lists the supported topics when the question is out of scope', () => {
  expect(getReply('How much does a passport cost?')).toMatch(
    /^I can’t answer that from your records.\n\nYou can ask me:/,
  );
});

it('marks an expired document that has a later issue', () => {
  expect(getReplyForDocuments('What has expired?', {}, { expiryDate: '2026-06-01' })).toContain(
    'Expired 1 Jun 2026 · You have a newer one',
  );
});

it('does not treat a duplicate as a later issue', () => {
  const document = { expiryDate: '2026-06-01' };

  expect(getReplyForDocuments('What has expired?', document, document)).not.toContain('newer');
});

it('does not answer with the tanker certificate for another cargo', () => {
  const reply = getReplyForDocuments('Do I have a gas tanker course?', {
    name: 'Oil DCE',
    category: 'stcw',
  });

  expect(reply).toMatch(/^I found no “Basic Liquefied Gas/);
});

it('does not confirm that a licence is for the named rank', () => {
  expect(getReply('Do I have a master licence?')).toMatch(/^I’m not sure which document you mean/);
});

it('gives the issue date and the expiry date when the question specifies neither', () => {
  expect(getReply('When was my last medical?')).toMatch(
    /issued on 29 Jan 2025.*valid until 28 Jan 2027/,
  );
});

it.each(['Will my certs cover me from 20 May to 20 Nov?', 'Are my documents valid in July?'])(
  'lists a document that expires before the period: %s',
  (question) => {
    expect(getReply(question)).toContain('ENG1: Expires 28 Jan 2027');
  },
);

it.each([
  'Which expires last?',
  'Which document is valid the longest?',
  'Ce act expiră cel mai târziu?',
  'কোনটার মেয়াদ সবার শেষে',
  'Alin ang huling mageexpire?',
  'sabse baad me kya expire hoga',
  'ဘယ်လက်မှတ် နောက်ဆုံးမှ ကုန်မလဲ',
  'වැඩිම කාලයක් වලංගු සහතිකය මොකක්ද',
  'Що закінчується найпізніше?',
  'Giấy nào hết hạn muộn nhất?',
  '哪个证最晚到期',
])('lists the latest expiry first for "%s"', (question) => {
  expect(getReply(question)).toMatch(/^Last to expire:\n• PSCRB: .*\n• Passport: /);
});
