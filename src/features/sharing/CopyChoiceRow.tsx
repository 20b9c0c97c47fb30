import { memo } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getDocumentStatus } from '../../lib/documents/documentStatus';
import { getDocumentTitle } from '../../lib/documents/getDocumentTitle';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { ImageSizes } from '../../lib/images/imageSizes';
import { joinCaptionParts } from '../../lib/localization/displayNames';
import { describeScan } from '../../lib/sharing/describeScan';
import { hasCompleteScan } from '../../lib/sharing/planCopies';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { CATEGORY_ICONS } from '../documents/categoryIcons';

interface CopyChoiceRowProps {
  document: VaultDocument;
  imageSizes: ImageSizes;
  isSelected: boolean;
  onChange: (documents: readonly VaultDocument[], isSelected: boolean) => void;
}

export const CopyChoiceRow = memo(function CopyChoiceRow({
  document,
  imageSizes,
  isSelected,
  onChange,
}: CopyChoiceRowProps) {
  const { t } = useTranslator();
  const isExpired = getDocumentStatus(document, useCurrentDate()) === 'expired';
  const isComplete = hasCompleteScan(document, imageSizes);
  return (
    <ChoiceRow
      role="checkbox"
      icon={isComplete ? CATEGORY_ICONS[document.category] : 'image-not-supported'}
      iconTone={isComplete ? 'primary' : 'warning'}
      title={getDocumentTitle(document, t)}
      subtitle={joinCaptionParts([
        describeScan(document, imageSizes, t),
        isExpired && t('documents.status.expired'),
      ])}
      isChecked={isSelected}
      onPress={() => onChange([document], !isSelected)}
    />
  );
});
