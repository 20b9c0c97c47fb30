import { checkReadiness } from '../../../src/lib/readiness/checkReadiness';
import { buildValidDocument, CONTRACT } from '../../support/readinessFixtures';

const EXPIRES_ON_BOARD = { expiryDate: '2027-11-09' };

function listAdditionalNames(documents, contractChanges = {}) {
  return checkReadiness(documents, { ...CONTRACT, ...contractChanges })
    .items.filter(({ requirementId }) => requirementId === null)
    .map(({ document }) => document.name);
}

it('lists a visa that expires on board', () => {
  const documents = [buildValidDocument('US C1/D visa', 'visa', EXPIRES_ON_BOARD)];

  expect(listAdditionalNames(documents)).toEqual(['US C1/D visa']);
});

it('omits a visa that expires on the sign-off date', () => {
  const documents = [buildValidDocument('US C1/D visa', 'visa', { expiryDate: CONTRACT.signOff })];

  expect(listAdditionalNames(documents)).toEqual([]);
});

it('omits a visa that a later issue supersedes', () => {
  const documents = [
    buildValidDocument('US C1/D visa', 'visa', EXPIRES_ON_BOARD),
    buildValidDocument('US visa', 'visa'),
  ];

  expect(listAdditionalNames(documents)).toEqual([]);
});

it('does not let a visa supersede one for another country', () => {
  const documents = [
    buildValidDocument('China visa', 'visa', EXPIRES_ON_BOARD),
    buildValidDocument('Brazil visa', 'visa'),
  ];

  expect(listAdditionalNames(documents)).toEqual(['China visa']);
});

it('does not let a tanker course supersede one for another cargo', () => {
  const documents = [
    buildValidDocument('GASCO', 'stcw', EXPIRES_ON_BOARD),
    buildValidDocument('TASCO', 'stcw'),
  ];

  expect(listAdditionalNames(documents, { rank: 'master', vesselType: 'tanker' })).toEqual([
    'GASCO',
  ]);
});

it('omits a course that a higher one supersedes', () => {
  const documents = [
    buildValidDocument('Security Awareness', 'stcw', EXPIRES_ON_BOARD),
    buildValidDocument('SSO', 'stcw'),
  ];

  expect(listAdditionalNames(documents)).toEqual([]);
});

it("omits another flag's endorsement", () => {
  const documents = [buildValidDocument('Panama endorsement', 'flagEndorsement', EXPIRES_ON_BOARD)];

  expect(listAdditionalNames(documents, { flag: 'LR' })).toEqual([]);
});

it('omits an employment agreement', () => {
  const documents = [buildValidDocument('Employment agreement', 'other', EXPIRES_ON_BOARD)];

  expect(listAdditionalNames(documents)).toEqual([]);
});
