import { PDFiumLibrary } from '@hyzyla/pdfium';

import { launchChromium } from '../../dev/screenshots/launchChromium';
import { buildCvModel } from '../../src/lib/cv/buildCvModel';
import { IOS_FEATURE_QUERY } from '../../src/lib/cv/cvStylesheet';
import { renderCvHtml } from '../../src/lib/cv/renderCvHtml';
import { buildDocument, buildVoyage } from '../support/builders';
import { buildCadetCvSource, buildCvSource, buildMasterCvSource } from '../support/cvSources';

let browser;
let pdfium;

beforeAll(async () => {
  pdfium = await PDFiumLibrary.init();
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  pdfium?.destroy();
});

/** Resolves to the size in points and the text of each printed page. */
async function printPages(html) {
  const browserPage = await browser.newPage();
  await browserPage.setContent(html);
  const pdf = await pdfium.loadDocument(await browserPage.pdf({ preferCSSPageSize: true }));
  const pages = [...pdf.pages()].map((page) => ({
    ...page.getOriginalSize(),
    text: page.getText().replace(/\s+/g, ' '),
  }));
  pdf.destroy();
  await browserPage.close();
  return pages;
}

describe.each([
  ['Android', IOS_FEATURE_QUERY],
  ['iOS', '(display: block)'],
])("a master's CV with the style rules for %s", (_platform, featureQuery) => {
  const source = buildMasterCvSource();
  let pages;

  beforeAll(async () => {
    pages = await printPages(
      renderCvHtml(buildCvModel(source)).replace(IOS_FEATURE_QUERY, featureQuery),
    );
  });

  function listUnprintedRows(rowTexts) {
    return rowTexts.filter((rowText) => !pages.some(({ text }) => text.includes(rowText)));
  }

  it('prints every document, each within one page', () => {
    const rowTexts = source.documents.map(
      ({ name, number, issuer }) => `${name} ${number} ${issuer}`,
    );

    expect(listUnprintedRows(rowTexts)).toEqual([]);
  });

  it('prints every voyage, each within one page', () => {
    const rowTexts = source.voyages.map(({ vesselName, imo }) => `${vesselName} IMO ${imo}`);

    expect(listUnprintedRows(rowTexts)).toEqual([]);
  });

  it('has a table header before the first row of every page', () => {
    const firstMatches = pages.map(({ text }) => /Issued by|Sign-off|UA-\d|IMO \d/.exec(text)[0]);

    expect(new Set(firstMatches)).toEqual(new Set(['Issued by', 'Sign-off']));
  });
});

it("prints a cadet's CV on one A4 page", async () => {
  const pages = await printPages(renderCvHtml(buildCvModel(buildCadetCvSource())));

  expect(pages).toMatchObject([
    { originalWidth: expect.closeTo(595, 0), originalHeight: expect.closeTo(842, 0) },
  ]);
});

it('prints markup in every text field as text', async () => {
  const markupValues = [];
  function fillWithMarkup(fieldNames) {
    return Object.fromEntries(
      fieldNames.map((fieldName) => {
        markupValues.push(`"; } </style> </title> <b>&amp; <!-- ${markupValues.length}.`);
        return [fieldName, markupValues.at(-1)];
      }),
    );
  }
  const source = buildCvSource({
    profile: fillWithMarkup([
      'displayName',
      'nationality',
      'currentRank',
      'desiredRank',
      'phoneNumber',
      'contactEmail',
      'address',
      'nearestAirport',
      'spokenLanguages',
      'education',
      'nextOfKin',
    ]),
    documents: [buildDocument(fillWithMarkup(['name', 'number', 'issuer']))],
    voyages: [
      buildVoyage(fillWithMarkup(['vesselName', 'imo', 'flag', 'rank', 'company', 'engineType'])),
    ],
  });

  const [{ text }] = await printPages(renderCvHtml(buildCvModel(source)));

  expect(markupValues.filter((value) => !text.includes(value))).toEqual([]);
});
