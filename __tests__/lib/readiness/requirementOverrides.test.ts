import { checkReadiness } from '../../../src/lib/readiness/checkReadiness';
import {
  buildBasicDocuments,
  buildValidDocument,
  checkRequirement,
  CONTRACT,
} from '../../support/readinessFixtures';

const archivedAt = '2027-01-05T00:00:00.000Z';

function checkLinkedMedical(documents, documentId) {
  return checkRequirement('medical', documents, {}, { linkedDocumentIds: { medical: documentId } });
}

describe('dismissal', () => {
  it('excludes a requirement from the verdict', () => {
    const contract = { ...CONTRACT, rank: 'chiefCook' };
    const overrides = { dismissedRequirementIds: ['shipsCook'] };

    expect(checkReadiness(buildBasicDocuments(), contract, overrides).verdict).toBe('ready');
  });

  it('excludes an additional document from the verdict', () => {
    const visa = buildValidDocument('Schengen visa', 'visa', { expiryDate: '2026-01-01' });
    const overrides = { dismissedRequirementIds: [`document:${visa.id}`] };

    expect(checkReadiness([...buildBasicDocuments(), visa], CONTRACT, overrides).verdict).toBe(
      'ready',
    );
  });
});

describe('a link', () => {
  it('meets a requirement with an unrecognized document', () => {
    const document = buildValidDocument('Dr Santos', 'other');

    expect(checkLinkedMedical([document], document.id).status).toBe('covered');
  });

  it("is subject to the document's expiryDate", () => {
    const document = buildValidDocument('Dr Santos', 'other', { expiryDate: '2027-08-01' });

    expect(checkLinkedMedical([document], document.id).status).toBe('expiresOnBoard');
  });

  it('follows a renewal', () => {
    const predecessor = buildValidDocument('Dr Santos', 'other', { archivedAt });
    const successor = buildValidDocument('Dr Reyes', 'other', { predecessorId: predecessor.id });

    expect(checkLinkedMedical([predecessor, successor], predecessor.id).document).toBe(successor);
  });

  it('is ignored when its document was deleted', () => {
    const document = buildValidDocument('ENG1', 'medical');

    expect(checkLinkedMedical([document], 'deleted-id').document).toBe(document);
  });

  it('is ignored when the renewal history is cyclic', () => {
    const document = buildValidDocument('ENG1', 'medical', {
      id: 'a',
      predecessorId: 'a',
      archivedAt,
    });

    expect(checkLinkedMedical([document], 'a').status).toBe('missing');
  });

  it("for one flag's endorsement does not apply to another flag", () => {
    const document = buildValidDocument('Flag endorsement', 'flagEndorsement');
    const overrides = { linkedDocumentIds: { 'flagEndorsement:LR': document.id } };
    const contract = { rank: 'master', flag: 'PA' };

    expect(checkRequirement('flagEndorsement', [document], contract, overrides).status).toBe(
      'missing',
    );
  });
});
