import type { CatalogueDefinition } from './catalogueDefinition';
import { OTHER_DOCUMENTS } from './otherDocuments';
import { QUALIFICATION_DOCUMENTS } from './qualificationDocuments';
import { SAFETY_COURSES } from './safetyCourses';
import { SPECIALIST_COURSES } from './specialistCourses';
import { TRAVEL_DOCUMENTS } from './travelDocuments';

const DEFINITIONS = {
  ...TRAVEL_DOCUMENTS,
  ...QUALIFICATION_DOCUMENTS,
  ...SAFETY_COURSES,
  ...SPECIALIST_COURSES,
  ...OTHER_DOCUMENTS,
};

/** Records may store an id, so an id is never renamed. */
export type CatalogueId = keyof typeof DEFINITIONS;

export interface CatalogueEntry extends CatalogueDefinition {
  id: CatalogueId;
}

export function getCatalogueEntry(id: CatalogueId): CatalogueEntry {
  return { id, ...DEFINITIONS[id] };
}

export const DOCUMENT_CATALOGUE: readonly CatalogueEntry[] = (
  Object.keys(DEFINITIONS) as CatalogueId[]
).map(getCatalogueEntry);
