import { PAGE_MARGIN_POINTS, PAGE_WIDTH_POINTS } from './pageGeometry';

/** Matches only in WebKit on iOS. */
export const IOS_FEATURE_QUERY = '(-webkit-touch-callout: none)';

const FONT_FAMILY = "Roboto, 'Helvetica Neue', Arial, sans-serif";
const TEXT_COLOR = '#102a43';
const MUTED_COLOR = '#486581';
const ACCENT_COLOR = '#00679b';
const BORDER_COLOR = '#d9e2ec';

/** Escapes every code point, so that `text` cannot terminate the string or the style element. */
function toCssString(text: string): string {
  return `"${[...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join('')}"`;
}

/** Page margin boxes, which hold `pageFooter` and the page number, need Chromium 131 or later. */
export function createCvStylesheet(pageFooter: string): string {
  return `
@page {
  size: A4;
  margin: ${PAGE_MARGIN_POINTS}pt;
  font: 7pt ${FONT_FAMILY};
  color: ${MUTED_COLOR};
  @bottom-left { content: ${toCssString(pageFooter)}; }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; }
}
* { box-sizing: border-box; margin: 0; }
body {
  width: ${PAGE_WIDTH_POINTS - 2 * PAGE_MARGIN_POINTS}pt;
  font: 8pt/1.3 ${FONT_FAMILY};
  color: ${TEXT_COLOR};
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
body:lang(bn), body:lang(hi), body:lang(my), body:lang(si) { line-height: normal; }

header {
  display: flex;
  align-items: flex-end;
  padding-bottom: 9pt;
  border-bottom: 2pt solid ${ACCENT_COLOR};
}
.identity { flex: 1; min-width: 0; }
h1 { font-size: 22pt; line-height: normal; }
.rank { font-size: 13pt; font-weight: bold; color: ${ACCENT_COLOR}; }
.contact { max-width: 45%; padding-left: 16pt; font-size: 9pt; line-height: 1.5; text-align: right; }

h2 { padding: 12pt 0 4pt; font-size: 10.5pt; color: ${ACCENT_COLOR}; break-after: avoid; }
dl { display: grid; grid-template-columns: repeat(2, 72pt minmax(0, 1fr)); font-size: 8.5pt; }
dt, dd { padding: 2pt 8pt 2pt 0; }
dt { color: ${MUTED_COLOR}; }
dd { white-space: pre-line; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
thead, tr { break-inside: avoid; }
th, td { padding: 2.5pt 3.5pt; text-align: left; vertical-align: baseline; }
th { font-size: 7.5pt; color: ${MUTED_COLOR}; background: #e9f1f7; }
td { border-bottom: 0.5pt solid ${BORDER_COLOR}; }
td:first-child { font-weight: bold; }
small { display: block; font-size: 7pt; font-weight: normal; color: ${MUTED_COLOR}; }
.numeric { text-align: right; }
.warning, .warning small { color: #b3261e; }
.short-section { break-inside: avoid; }
.group-header, .group-title { display: none; }
footer { padding-top: 8pt; font-size: 7pt; color: ${MUTED_COLOR}; break-before: avoid; }

/* WebKit neither repeats a thead nor keeps a row on one page, but it moves an inline table to the
   next page as a unit. Each row group therefore becomes an inline table with its own header. */
@supports ${IOS_FEATURE_QUERY} {
  table { display: block; }
  thead, .table-title { display: none; }
  tbody { display: inline-table; width: 100%; table-layout: fixed; vertical-align: top; }
  .group-header { display: table-row; }
  .group-title { display: table-caption; }
  .group-title td { display: block; padding: 0; border: 0; }
}`;
}
