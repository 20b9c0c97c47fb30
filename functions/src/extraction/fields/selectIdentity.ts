import type { CatalogueEntry } from '../../../../src/lib/catalogue/documentCatalogue';
import { findCatalogueEntry } from '../../../../src/lib/catalogue/findCatalogueEntry';
import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import { splitPhrases } from '../../../../src/lib/text/splitPhrases';
import { createPhrases, createVocabulary, findPhrases } from '../layout/findPhrases';
import { compareVerticalPositions, getLinePrefix } from '../layout/span';
import type { ParsedDocument } from '../parseDocument';
import { CAPACITIES, DOCUMENT_WORDS, GWO_MODULES } from '../vocabulary/titles';
import { classifyDocument } from './classifyDocument';
import { createReading, type FieldReading } from './fieldReading';
import { findIssuingCountry } from './findIssuingCountry';
import { findPrintedTitle } from './findPrintedTitle';

export interface DocumentIdentity {
  name: FieldReading<string> | null;
  category: FieldReading<DocumentCategory>;
}

/** The meaning of each phrase is its own spelling in `table`. */
function createNamePhrases(table: string) {
  return splitPhrases(table).flatMap((name) => createPhrases([name], name));
}

const CAPACITY_PHRASES = createNamePhrases(CAPACITIES);
const GWO_MODULE_PHRASES = createNamePhrases(GWO_MODULES);
// "Harbour Master" is the title of the signatory, not the capacity of the holder.
const OFFICIAL_PREFIX_PATTERN = /(?:harbou?r|shipping|port) ?$/i;
const CATEGORY_WORDS = createVocabulary({
  stcw: 'stcw | certificate of proficiency',
  other: DOCUMENT_WORDS,
});

/** Adds the capacity, modules or state, which tell a holder's documents of one kind apart. */
function buildName(entry: CatalogueEntry, document: ParsedDocument): string {
  if (entry.id === 'certificateOfCompetency') {
    const capacity = findPhrases(document.blocks, CAPACITY_PHRASES)
      .sort(compareVerticalPositions)
      .find(
        (match) => /^[A-Z]/.test(match.text) && !OFFICIAL_PREFIX_PATTERN.test(getLinePrefix(match)),
      );
    return capacity ? `${entry.title} - ${capacity.meaning}` : entry.title;
  }
  if (entry.id === 'windIndustryTraining') {
    const modules = findPhrases(document.blocks, GWO_MODULE_PHRASES).sort(compareVerticalPositions);
    const moduleNames = [...new Set(modules.map(({ meaning }) => meaning))].join(', ');
    return moduleNames === '' ? entry.title : `${entry.title} - ${moduleNames}`;
  }
  const country = findIssuingCountry(document);
  if (country === null) return entry.title;
  const nameWithCountry = `${country} ${entry.title}`;
  const isStateSpecific =
    entry.category === 'flagEndorsement' ||
    entry.id === 'otherVisa' ||
    findCatalogueEntry(nameWithCountry)?.id === 'flagSeamansBook';
  return isStateSpecific ? nameWithCountry : entry.title;
}

/**
 * Returns the name and category, or `null` if the pages show no certificate or identity
 * document.
 */
export function selectIdentity(document: ParsedDocument): DocumentIdentity | null {
  const entry = classifyDocument(document);
  const printedTitle = findPrintedTitle(document);
  const isUncatalogued = printedTitle !== null && findCatalogueEntry(printedTitle.value) === null;
  if (entry !== null && !(isUncatalogued && printedTitle.confidence > entry.confidence)) {
    return {
      name: { ...entry, value: buildName(entry.value, document) },
      category: { ...entry, value: entry.value.category },
    };
  }
  const words = findPhrases(document.blocks, CATEGORY_WORDS);
  if (words.length === 0 && document.mrz === null) return null;
  const category = words.some(({ meaning }) => meaning === 'stcw') ? 'stcw' : 'other';
  return { name: printedTitle, category: createReading(category, false) };
}
