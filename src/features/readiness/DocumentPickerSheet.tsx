import { useDocuments } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import { groupDocumentsByCategory } from '../../lib/documents/documentLists';
import { isConfirmedDocument, isCurrentDocument } from '../../lib/documents/documentStatus';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { OptionSheet } from '../forms/OptionSheet';

interface DocumentPickerSheetProps {
  title: string;
  value: string | null;
  onSelect: (documentId: string) => void;
  onClose: () => void;
}

export function useLinkableDocuments() {
  const documents = useDocuments();
  return documents.filter(isCurrentDocument).filter(isConfirmedDocument);
}

export function DocumentPickerSheet(sheetProps: DocumentPickerSheetProps) {
  const { t } = useTranslator();
  const options = groupDocumentsByCategory(useLinkableDocuments())
    .flatMap(({ data }) => data)
    .map(({ id, name, category, number }) => ({
      value: id,
      label: name,
      description: joinCaptionParts([t(`categories.${category}`), number]),
    }));
  return <OptionSheet {...sheetProps} options={options} />;
}
