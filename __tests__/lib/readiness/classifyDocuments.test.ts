import { classifyDocuments } from '../../../src/lib/readiness/classifyDocuments';
import { buildValidDocument } from '../../support/readinessFixtures';

it.each([
  ['H.V. safety', 'stcw', 'highVoltage'],
  ['A.F.F.', 'stcw', 'advancedFireFighting'],
  ['PP (new)', 'passport', 'passport'],
  ['New PP 2022', 'passport', 'passport'],
  ['PP photos', 'passport', null],
  ['PP (photos)', 'other', null],
])('classifies the abbreviated name "%s" in category %s as %s', (name, category, expectedId) => {
  expect(classifyDocuments([buildValidDocument(name, category)])[0].catalogueId).toBe(expectedId);
});
