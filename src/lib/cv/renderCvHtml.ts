import { splitIntoBatches } from '../collections/splitIntoBatches';
import type { CvCell, CvColumn, CvModel, CvTable } from './cvModel';
import { createCvStylesheet } from './cvStylesheet';

/** The unit of pagination on iOS. A group of this many rows fills about a third of a page. */
const ROW_GROUP_SIZE = 10;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns an element that contains `text` as text, or an empty string when `text` is `null`. */
function renderText(tagName: string, text: string | null, attributes = ''): string {
  return text === null ? '' : `<${tagName} ${attributes}>${escapeHtml(text)}</${tagName}>`;
}

function renderHeaderCells(columns: readonly CvColumn[]): string {
  const totalWidth = columns.reduce((sum, { width }) => sum + width, 0);
  return columns
    .map(({ label, width, isNumeric }) => {
      const style = `width: ${((100 * width) / totalWidth).toFixed(2)}%`;
      return renderText('th', label, `class="${isNumeric ? 'numeric' : ''}" style="${style}"`);
    })
    .join('');
}

function renderRow(cells: readonly CvCell[], columns: readonly CvColumn[]): string {
  const cellElements = cells.map(({ lines: [mainLine = '', ...otherLines], isWarning }, index) => {
    const classNames = [columns[index]?.isNumeric && 'numeric', isWarning && 'warning'];
    const details = otherLines.map((line) => renderText('small', line)).join('');
    return `<td class="${classNames.filter(Boolean).join(' ')}">${escapeHtml(mainLine)}${details}</td>`;
  });
  return `<tr>${cellElements.join('')}</tr>`;
}

function renderTable({ title, columns, rows }: CvTable): string {
  const headerCells = renderHeaderCells(columns);
  const groupTitle = `<tr class="group-title"><td>${renderText('h2', title)}</td></tr>`;
  const rowGroups = splitIntoBatches(rows, ROW_GROUP_SIZE).map(
    (groupRows, groupIndex) => `<tbody>
      ${groupIndex === 0 ? groupTitle : ''}
      <tr class="group-header">${headerCells}</tr>
      ${groupRows.map((cells) => renderRow(cells, columns)).join('\n')}
    </tbody>`,
  );
  return `<section class="${rowGroups.length === 1 ? 'short-section' : ''}">
    ${renderText('h2', title, 'class="table-title"')}
    <table><thead><tr>${headerCells}</tr></thead>${rowGroups.join('')}</table>
  </section>`;
}

function renderHeader({ heading, subheading, availability, contactLines }: CvModel): string {
  return `<header>
    <div class="identity">${renderText('h1', heading)}${renderText('p', subheading, 'class="rank"')}</div>
    <div class="contact">
      ${contactLines.map((line) => renderText('p', line)).join('')}
      ${renderText('strong', availability)}
    </div>
  </header>`;
}

function renderPersonalDetails({ personalDetails }: CvModel): string {
  if (!personalDetails) return '';
  const fields = personalDetails.fields.map(
    ({ label, value }) => renderText('dt', label) + renderText('dd', value),
  );
  return `<section>${renderText('h2', personalDetails.title)}<dl>${fields.join('')}</dl></section>`;
}

/** Returns a self-contained A4 document that loads no resource and runs no script. */
export function renderCvHtml(model: CvModel): string {
  return `<!DOCTYPE html>
<html lang="${model.language}">
<head>
  <meta charset="utf-8">
  <meta name="format-detection" content="telephone=no">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  ${renderText('title', model.documentTitle)}
  <style>${createCvStylesheet(model.heading)}</style>
</head>
<body>
  ${renderHeader(model)}
  ${renderPersonalDetails(model)}
  ${model.tables.map(renderTable).join('\n')}
  ${renderText('footer', model.footnote)}
</body>
</html>`;
}
