import { LANGUAGES } from '../../../src/lib/localization/languages';
import { loadMessages } from '../../../src/lib/localization/messages';
import { parseVoyageTable } from '../../../src/lib/voyageCsv/parseVoyageTable';
import { buildVoyageContent } from '../../support/builders';
import { planCsvImport } from '../../support/seaService/planCsvImport';

const HEADER = 'Ship,Type,Flag,Rank,Joined,S/Off';
const ROWS = [
  'Baltic Trader,Container,Malta,3/O,01/01/2025,30/06/2025',
  'Total Sirius,Oil tanker,Liberia,2/O,03/04/2026,present',
];
const LINES = [HEADER, ...ROWS];
const EXPECTED_VOYAGES = [
  buildVoyageContent(),
  buildVoyageContent({
    vesselName: 'Total Sirius',
    vesselType: 'tanker',
    flag: 'LR',
    rank: 'secondOfficer',
    signOn: '2026-04-03',
    signOff: null,
  }),
];

function replaceDelimiter(delimiter) {
  return LINES.map((line) => line.replaceAll(',', delimiter));
}

it.each([
  ['commas', LINES],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['spaces around cells', replaceDelimiter(' , ')],
  ['a sep= line', ['sep=;', ...replaceDelimiter(';')]],
  ['a byte order mark', [`\ufeff${HEADER}`, ...ROWS]],
  ['CRLF line endings', [LINES.join('\r\n')]],
  ['mixed line endings', [`${HEADER}\r`, ...ROWS]],
  ['a title row', ['Sea service of Salonga, Arnel, 2/O', '', ...replaceDelimiter(';')]],
  ['empty rows', ['', HEADER, ',,,,,', ROWS[0], '', ROWS[1], '']],
  ['a totals row', [...LINES, 'Total,,,,,462 days']],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]]],
  ['a two-row header', ['Ship,Type,Flag,Rank,Period,', ',,,,From,To', ...ROWS]],
  [
    'other headers',
    [
      'Name of vessel,Type of ship,Flag state,Capacity,Date joined (dd/mm/yyyy),Date of discharge',
      ...ROWS,
    ],
  ],
  ['another column order', LINES.map((line) => line.split(',').reverse().join(','))],
  [
    'other letter case',
    [
      HEADER.toUpperCase(),
      'Baltic Trader,CONTAINER,MALTA,3/o,01/01/2025,30/06/2025',
      'Total Sirius,oil tanker,liberia,2/o,03/04/2026,PRESENT',
    ],
  ],
])('imports the same voyages from a file with %s', (_description, lines) => {
  expect(planCsvImport(lines)).toMatchObject({
    voyages: EXPECTED_VOYAGES,
    rejections: [],
    warnings: [],
  });
});

it.each(LANGUAGES)('recognizes the field labels of %s as headers', (language) => {
  const labels = loadMessages(language).voyageFields;
  const text = `${Object.values(labels).join(';')}\nAurora`;

  expect(parseVoyageTable(text, language).headers).toEqual(labels);
});

it('prefers a Vessel column to a Name column', () => {
  const table = parseVoyageTable('Name,Vessel,Rank,From,To\nArnel,Aurora,AB,2025-01-01,', 'en');

  expect(table.rows[0].cells.vesselName).toBe('Aurora');
});

it('lists the headers that it ignores', () => {
  expect(parseVoyageTable(`${HEADER},Remarks\n${ROWS[0]},None`, 'en').ignoredHeaders).toEqual([
    'Remarks',
  ]);
});

it.each([
  ['no text', [''], 'noRows', {}],
  ['only a header', [HEADER], 'noRows', {}],
  [
    'no rank column',
    ['Ship;Joined;S/Off', 'Aurora;2025-01-01;'],
    'missingColumns',
    { columns: 'Rank' },
  ],
  ['an unclosed quote', [HEADER, `"${ROWS[0]}`, ROWS[1]], 'unbalancedQuote', { line: 2 }],
  ['2,001 rows', [HEADER, ...Array(2001).fill(ROWS[0])], 'tooManyRows', { max: 2000 }],
])('rejects a file with %s', (_description, lines, reason, values) => {
  expect(() => planCsvImport(lines)).toThrow(expect.objectContaining({ reason, values }));
});
