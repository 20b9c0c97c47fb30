import { OPEN_REGISTRY_NAMES } from '../../../../src/lib/catalogue/qualificationDocuments';
import { isProse } from '../layout/buildTextBlocks';
import { createVocabulary, findPhrases } from '../layout/findPhrases';
import type { ParsedDocument } from '../parseDocument';
import { RECOGNITION_STATEMENTS } from '../vocabulary/titles';
import { findIssuingCountry } from './findIssuingCountry';

const STATEMENTS = createVocabulary({ recognition: RECOGNITION_STATEMENTS });
// STCW regulation I/10 governs recognition.
const REGULATION_PATTERN = /(?:(?<![\w/-])[Il]|[Rr]eg\w*\.? ?[I1l]) ?\/ ?10(?![\d/-])/;
// Some states call the endorsement a licence, "issued in recognition of Certificate No. …".
const RECOGNIZED_CERTIFICATE_PATTERN = /in\s*recognition\s*of\s*(?:the\s*|a\s*)?certificate/i;
// Excludes the label "Endorsement No.".
const HEADING_PATTERN = /endorsement(?! ?n)/i;
const HEADING_LINE_COUNT = 8;

/** Returns whether the document is one state's endorsement of another state's certificate. */
export function isRecognition(document: ParsedDocument): boolean {
  const { blocks, lines, labels } = document;
  const text = blocks.map((block) => block.text).join('\n');
  if (REGULATION_PATTERN.test(text) || RECOGNIZED_CERTIFICATE_PATTERN.test(text)) return true;
  if (!/endors/i.test(text) || /attesting\s*the\s*issue/i.test(text)) return false;
  if (findPhrases(blocks, STATEMENTS).length > 0) return true;

  const hasHeading = lines
    .slice(0, HEADING_LINE_COUNT)
    .some((line) => HEADING_PATTERN.test(line.text) && !isProse(line.text));
  const country = findIssuingCountry(document) ?? '';
  return (
    hasHeading &&
    (OPEN_REGISTRY_NAMES.some((name) => country.startsWith(name)) ||
      labels.some(({ role, subject }) => role === 'numberMarker' && subject === 'competency'))
  );
}
