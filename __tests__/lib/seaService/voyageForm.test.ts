import {
  findBlockingVoyage,
  toVoyageContent,
  toVoyageFormValues,
  voyageFormSchema,
} from '../../../src/lib/seaService/voyageForm';
import { buildVoyageContent } from '../../support/builders';

const CURRENT_DATE = '2027-01-08';
const activeVoyage = buildVoyageContent({ signOn: '2026-09-30', signOff: null });

function submitValues(overrides, blockingVoyage = null) {
  const values = { ...toVoyageFormValues(buildVoyageContent()), ...overrides };
  const context = { currentDate: CURRENT_DATE, blockingVoyage };
  return toVoyageContent(voyageFormSchema.validateSync(values, { context }), CURRENT_DATE);
}

it('returns an unedited voyage unchanged', () => {
  const voyage = buildVoyageContent({ imo: '9319466', grossTonnage: 29_733, company: 'Anglo' });

  expect(submitValues(toVoyageFormValues(voyage))).toEqual(voyage);
});

it.each([
  [{ vesselName: '  ' }, 'required'],
  [{ vesselName: 'A'.repeat(81) }, 'tooLong'],
  [{ imo: '123' }, 'invalidImo'],
  [{ grossTonnage: 'large' }, 'invalidQuantity'],
  [{ signOff: '2024-12-31' }, 'endBeforeSignOn'],
  [{ signOff: null, plannedSignOff: '2024-12-31' }, 'endBeforeSignOn'],
])('rejects %j with %s', (overrides, expectedMessage) => {
  expect(() => submitValues(overrides)).toThrow(expectedMessage);
});

it('saves a future signOff as plannedSignOff', () => {
  expect(submitValues({ signOff: '2027-04-18' })).toMatchObject({
    signOff: null,
    plannedSignOff: '2027-04-18',
  });
});

describe('while another voyage is active', () => {
  it.each([null, '2027-04-18'])('rejects a begun voyage with signOff %s', (signOff) => {
    expect(() => submitValues({ signOff }, activeVoyage)).toThrow('secondActiveVoyage');
  });

  it('accepts an upcoming voyage', () => {
    expect(submitValues({ signOn: '2027-07-01', signOff: null }, activeVoyage).signOn).toBe(
      '2027-07-01',
    );
  });

  it('does not block editing a voyage that is already active', () => {
    const editedVoyage = buildVoyageContent({ signOff: null });

    expect(findBlockingVoyage(editedVoyage, [activeVoyage], CURRENT_DATE)).toBeNull();
  });
});
