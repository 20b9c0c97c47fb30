import type { DocumentCategory } from '../../lib/documents/documentFields';
import type { IconName } from '../../ui/Icon';

export const CATEGORY_ICONS: Record<DocumentCategory, IconName> = {
  medical: 'medical-services',
  stcw: 'school',
  coc: 'workspace-premium',
  flagEndorsement: 'flag',
  passport: 'badge',
  seamansBook: 'menu-book',
  visa: 'flight',
  other: 'description',
};
