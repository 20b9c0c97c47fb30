import fc from 'fast-check';
import Papa from 'papaparse';

import { COUNTRY_CODES } from '../../../src/lib/localization/countries';
import { LANGUAGES } from '../../../src/lib/localization/languages';
import { RANK_CODES } from '../../../src/lib/seaService/ranks';
import { VESSEL_TYPES } from '../../../src/lib/seaService/voyage';
import { formatVoyageCsv } from '../../../src/lib/voyageCsv/formatVoyageCsv';
import { buildVoyageContent } from '../../support/builders';
import { planCsvImport } from '../../support/seaService/planCsvImport';
import { voyageDatesArbitrary } from '../../support/seaService/voyageArbitraries';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...`Aø海7 ,;|"'=+-@`), maxLength: 12 })
  .map((prefix) => `${prefix}x`.trim());
const quantityArbitrary = fc.option(fc.integer({ min: 1, max: 999_999 }));
const particularsArbitrary = fc.record({
  vesselName: textArbitrary,
  imo: fc.option(fc.stringMatching(/^\d{7}$/)),
  vesselType: fc.constantFrom(...VESSEL_TYPES),
  flag: fc.option(fc.constantFrom(...COUNTRY_CODES)),
  rank: fc.constantFrom(...RANK_CODES, 'Gas Engineer'),
  company: fc.option(textArbitrary),
  grossTonnage: quantityArbitrary,
  deadweightTonnage: quantityArbitrary,
  engineType: fc.option(textArbitrary),
  enginePowerKw: quantityArbitrary,
});

it('re-imports any voyage unchanged in any language', () => {
  fc.assert(
    fc.property(
      particularsArbitrary,
      voyageDatesArbitrary,
      fc.constantFrom(...LANGUAGES),
      (particulars, dates, language) => {
        const voyages = [{ ...particulars, ...dates }];

        expect(planCsvImport([formatVoyageCsv(voyages)], { language }).voyages).toEqual(voyages);
      },
    ),
  );
});

it('re-imports upcoming, completed and active voyages together', () => {
  const voyages = [
    buildVoyageContent({ signOn: '2027-07-01', signOff: null, plannedSignOff: '2027-12-31' }),
    buildVoyageContent({ signOn: '2026-11-01', signOff: '2026-11-05' }),
    buildVoyageContent({ signOn: '2026-09-30', signOff: null }),
    buildVoyageContent(),
  ];

  expect(planCsvImport([formatVoyageCsv(voyages)]).voyages).toEqual(voyages);
});

it.each(['=1+1', '+Aurora', '-Aurora', '@Aurora'])(
  'writes the vessel name %s as text',
  (vesselName) => {
    const { data } = Papa.parse(formatVoyageCsv([buildVoyageContent({ vesselName })]));

    expect(data[1][0]).toBe(`'${vesselName}`);
  },
);
