import { checkReadiness } from '../../../src/lib/readiness/checkReadiness';
import {
  BASIC_DOCUMENT_FIELDS,
  buildBasicDocuments,
  buildValidDocument,
  checkRequirement,
  CONTRACT,
} from '../../support/readinessFixtures';

const ARCHIVED_AT = '2027-01-05T00:00:00.000Z';

describe('boundary days for sign-on 2027-07-01 and sign-off 2028-01-01', () => {
  it.each([
    ['medical', '2027-06-30', 'renewBeforeSignOn'],
    ['medical', '2027-07-01', 'expiresOnBoard'],
    ['medical', '2027-12-31', 'expiresOnBoard'],
    ['medical', '2028-01-01', 'covered'],
    ['basicTraining', '2028-01-31', 'withinMargin'],
    ['basicTraining', '2028-02-01', 'covered'],
    ['seamansBook', '2028-03-31', 'withinMargin'],
    ['seamansBook', '2028-04-01', 'covered'],
    ['passport', '2027-12-31', 'expiresOnBoard'],
    ['passport', '2028-01-01', 'withinMargin'],
    ['passport', '2028-06-30', 'withinMargin'],
    ['passport', '2028-07-01', 'covered'],
  ])('%s with expiryDate %s is %s', (requirementId, expiryDate, expectedStatus) => {
    const documents = buildBasicDocuments().map((document) => ({ ...document, expiryDate }));

    expect(checkRequirement(requirementId, documents).status).toBe(expectedStatus);
  });
});

describe('verdict', () => {
  it('is notReady for an empty vault', () => {
    expect(checkReadiness([], CONTRACT)).toMatchObject({ verdict: 'notReady', blockingCount: 5 });
  });

  it('is notReady for an empty vault even when every requirement is dismissed', () => {
    const dismissedRequirementIds = checkReadiness([], CONTRACT).items.map(({ id }) => id);

    expect(checkReadiness([], CONTRACT, { dismissedRequirementIds }).verdict).toBe('notReady');
  });

  it('is ready when every requirement is covered', () => {
    expect(checkReadiness(buildBasicDocuments(), CONTRACT).verdict).toBe('ready');
  });

  it('is ready for plain fields that have no id', () => {
    expect(checkReadiness(BASIC_DOCUMENT_FIELDS, CONTRACT).verdict).toBe('ready');
  });

  it('is needsAttention when the only finding is a margin', () => {
    const [passport, ...otherDocuments] = buildBasicDocuments();
    const documents = [{ ...passport, expiryDate: '2028-03-01' }, ...otherDocuments];

    expect(checkReadiness(documents, CONTRACT).verdict).toBe('needsAttention');
  });
});

describe('a renewed document', () => {
  it('is represented by its successor only', () => {
    const predecessor = buildValidDocument('ENG1', 'medical', {
      expiryDate: '2027-02-01',
      archivedAt: ARCHIVED_AT,
    });
    const successor = buildValidDocument('ENG1', 'medical', { predecessorId: predecessor.id });

    const { items } = checkReadiness([predecessor, successor], CONTRACT);

    expect(items.filter(({ document }) => document)).toMatchObject([
      { document: successor, status: 'covered' },
    ]);
  });

  it('does not count once archived, even while its dates are valid', () => {
    const document = buildValidDocument('ENG1', 'medical', { archivedAt: ARCHIVED_AT });

    expect(checkRequirement('medical', [document]).status).toBe('missing');
  });
});

describe('an unreviewed scan', () => {
  const scan = buildValidDocument('ENG1', 'medical', {
    expiryDate: null,
    extractionState: 'needsReview',
    extractionResult: { fields: { expiryDate: '2099-01-01' } },
  });

  it('does not meet a requirement', () => {
    expect(checkRequirement('medical', [scan]).status).toBe('missing');
  });

  it('does not meet a requirement that is linked to it', () => {
    const overrides = { linkedDocumentIds: { medical: scan.id } };

    expect(checkRequirement('medical', [scan], {}, overrides).status).toBe('missing');
  });

  it('is listed as unreviewed', () => {
    expect(checkRequirement(null, [scan])).toMatchObject({ document: scan, status: 'unreviewed' });
  });
});
