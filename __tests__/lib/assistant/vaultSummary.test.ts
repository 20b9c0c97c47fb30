import { buildVaultSummary } from '../../../src/lib/assistant/vaultSummary';
import { vaultSummarySchema } from '../../../src/lib/assistant/vaultSummarySchema';
import { buildDocument, buildProfile, buildVoyage } from '../../support/builders';
import { buildExtractionResult } from '../../support/buildExtractionResult';

const ARCHIVED_AT = '2026-06-01T00:00:00.000Z';

function summarizeRecords(records) {
  return buildVaultSummary({ documents: [], voyages: [], profile: buildProfile(), ...records });
}

it.each([
  ['the holder name', { profile: buildProfile({ displayName: 'PRIVATE' }) }],
  ['the birth date', { profile: buildProfile({ birthDate: 'PRIVATE' }) }],
  ['image ids', { documents: [buildDocument({ imageIds: ['PRIVATE'] })] }],
  [
    'archived documents',
    { documents: [buildDocument({ name: 'PRIVATE', archivedAt: ARCHIVED_AT })] },
  ],
  [
    'unreviewed extraction results',
    {
      documents: [buildDocument({ extractionResult: buildExtractionResult({ name: 'PRIVATE' }) })],
    },
  ],
  ['the company', { voyages: [buildVoyage({ company: 'PRIVATE' })] }],
])('omits %s', (_description, records) => {
  expect(JSON.stringify(summarizeRecords(records))).not.toContain('PRIVATE');
});

it('redirects a requirement link from an archived document to its renewal', () => {
  const archivedDocument = buildDocument({ archivedAt: ARCHIVED_AT });
  const renewal = buildDocument({ predecessorId: archivedDocument.id });
  const profile = buildProfile({ linkedDocumentIds: { medical: archivedDocument.id } });

  const summary = summarizeRecords({ documents: [archivedDocument, renewal], profile });

  expect(summary.linkedDocumentIds).toEqual({ medical: renewal.id });
});

it('passes vaultSummarySchema unchanged', () => {
  const document = buildDocument();
  const profile = buildProfile({
    plannedContract: {
      signOn: '2027-07-01',
      contractMonths: 6,
      rank: 'bosun',
      vesselType: null,
      flag: 'PA',
    },
    dismissedRequirementIds: ['radar'],
    linkedDocumentIds: { 'flagEndorsement:PA': document.id },
  });
  const summary = summarizeRecords({ documents: [document], voyages: [buildVoyage()], profile });

  expect(vaultSummarySchema.validateSync(summary, { stripUnknown: true })).toEqual(summary);
});
