import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { CATEGORY_ICONS } from '../documents/categoryIcons';
import { DocumentStatusPill } from '../documents/DocumentStatusPill';

interface RenewalSheetProps {
  olderDocument: VaultDocument;
  /** Receives `null` when the user keeps both documents. */
  onSelect: (predecessorId: string | null) => void;
  onClose: () => void;
}

export function RenewalSheet({ olderDocument, onSelect, onClose }: RenewalSheetProps) {
  const { t, formatDate } = useTranslator();
  const { id, category, name, number, expiryDate } = olderDocument;
  return (
    <Sheet title={t('documentForm.renewalQuestion')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={CATEGORY_ICONS[category]}
          title={name}
          subtitle={joinCaptionParts([number, expiryDate && formatDate(expiryDate)])}
          badge={<DocumentStatusPill document={olderDocument} />}
        />
      </RowGroup>
      <Button label={t('documentForm.archiveOlder')} onPress={() => onSelect(id)} />
      <Button
        label={t('documentForm.keepBoth')}
        variant="secondary"
        onPress={() => onSelect(null)}
      />
    </Sheet>
  );
}
