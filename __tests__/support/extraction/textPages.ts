import { buildTextPage } from '../../../bench/extraction/buildTextPage';
import { extractFields } from '../../../functions/src/extraction/extractFields';

export function extractFromText(...pageTexts) {
  return extractFields(pageTexts.map((pageText) => buildTextPage(pageText)));
}

/** Extracts from a course certificate whose remaining content is `bodyText`. */
export function extractFromCertificate(bodyText) {
  return extractFromText(`Advanced Fire Fighting\n\n\n${bodyText}`);
}
