import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getDocumentTitle } from '../../lib/documents/getDocumentTitle';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { CATEGORY_ICONS } from '../documents/categoryIcons';

interface DocumentWarningListProps {
  documents: readonly VaultDocument[];
  getWarning: (document: VaultDocument) => string;
}

// The list is not virtualized.
const MAX_ROW_COUNT = 20;

/** Names the documents that the user should know about before a file is shared. */
export function DocumentWarningList({ documents, getWarning }: DocumentWarningListProps) {
  const { t } = useTranslator();
  return (
    <View>
      {documents.slice(0, MAX_ROW_COUNT).map((document) => (
        <ListRow
          key={document.id}
          icon={CATEGORY_ICONS[document.category]}
          iconTone="warning"
          title={getDocumentTitle(document, t)}
          subtitle={getWarning(document)}
        />
      ))}
      {documents.length > MAX_ROW_COUNT && (
        <AppText color="muted">
          {t('shareCopies.furtherDocuments', { count: documents.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </View>
  );
}
