import { useState } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import {
  isDismissible,
  type ReadinessContract,
  type ReadinessItem,
} from '../../lib/readiness/readiness';
import { getRequirementTitle } from '../../lib/readiness/readinessText';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { DocumentPickerSheet, useLinkableDocuments } from './DocumentPickerSheet';
import { useReadinessItemNavigation } from './useReadinessItemNavigation';
import { useRequirementOverrides } from './useRequirementOverrides';

interface ReadinessItemSheetProps {
  item: ReadinessItem<VaultDocument>;
  contract: ReadinessContract;
  onClose: () => void;
}

export function ReadinessItemSheet({ item, contract, onClose }: ReadinessItemSheetProps) {
  const { t } = useTranslator();
  const openItem = useReadinessItemNavigation();
  const { isLinked, linkDocument, unlinkDocument, dismissItem } = useRequirementOverrides(item.id);
  const isLinkable = useLinkableDocuments().length > 0 && item.requirementId !== null;
  const [isPickingDocument, setIsPickingDocument] = useState(false);
  const title = getRequirementTitle(item, contract, t);
  const { document } = item;

  function runMenuAction(action: () => void) {
    onClose();
    action();
  }

  if (isPickingDocument) {
    return (
      <DocumentPickerSheet
        title={title}
        value={document?.id ?? null}
        onSelect={(documentId) => runMenuAction(() => linkDocument(documentId))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <ListRow
          icon={document ? 'description' : 'add-a-photo'}
          title={t(document ? 'readiness.actions.open' : 'readiness.actions.scan')}
          subtitle={document?.name === title ? undefined : document?.name}
          onPress={() => runMenuAction(() => openItem(item))}
        />
        {isLinkable && (
          <ListRow
            icon="link"
            title={t(document ? 'readiness.actions.relink' : 'readiness.actions.link')}
            onPress={() => setIsPickingDocument(true)}
          />
        )}
        {isLinked && (
          <ListRow
            icon="link-off"
            title={t('readiness.actions.unlink')}
            trailing={null}
            onPress={() => runMenuAction(unlinkDocument)}
          />
        )}
        {isDismissible(item) && (
          <ListRow
            icon="remove-circle-outline"
            title={t('readiness.actions.dismiss')}
            trailing={null}
            onPress={() => runMenuAction(dismissItem)}
          />
        )}
      </View>
    </Sheet>
  );
}
