/** The sections that the user can hide, in print order. */
export const CV_SECTION_IDS = [
  'personal',
  'travelDocuments',
  'licences',
  'courses',
  'medicals',
  'otherDocuments',
  'seaService',
  'rankTotals',
] as const;

export type CvSectionId = (typeof CV_SECTION_IDS)[number];
