import type { DocumentCategory } from '../../../../src/lib/documents/documentFields';
import type { ParsedDocument } from '../parseDocument';
import type { ValidityPeriod } from './findValidityPeriods';
import type { DateCandidate } from './listDateCandidates';

/** The inputs from which a document's validity is selected and verified. */
export interface ValidityContext {
  document: ParsedDocument;
  category: DocumentCategory;
  candidates: DateCandidate[];
  periods: ValidityPeriod[];
}
