import type { Translate } from '../localization/createTranslator';
import type { DocumentFields } from './documentFields';

/** Returns the document's name, or a placeholder for a scan that has none yet. */
export function getDocumentTitle(document: Pick<DocumentFields, 'name'>, t: Translate): string {
  return document.name || t('documents.untitled');
}
