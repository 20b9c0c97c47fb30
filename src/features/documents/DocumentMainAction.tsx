import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isConfirmedDocument } from '../../lib/documents/documentStatus';
import { findUnconfirmedRenewal } from '../../lib/documents/renewalHistory';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { Button } from '../../ui/Button';

interface DocumentMainActionProps {
  document: VaultDocument;
}

export function DocumentMainAction({ document }: DocumentMainActionProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const { id } = document;
  const renewal = useVaultStore('records', (state) => findUnconfirmedRenewal(state.documents, id));

  function openForm(documentId: string) {
    navigation.navigate('DocumentForm', { documentId });
  }

  if (document.extractionState === 'needsReview') {
    return <Button label={t('screenTitles.documentForm')} onPress={() => openForm(id)} />;
  }
  if (!isConfirmedDocument(document)) {
    return <Button label={t('documentDetail.enterDetails')} onPress={() => openForm(id)} />;
  }
  if (renewal) {
    return (
      <Button label={t('documentDetail.finishRenewal')} onPress={() => openForm(renewal.id)} />
    );
  }
  return (
    <Button
      label={t('documentDetail.renew')}
      icon="autorenew"
      onPress={() => navigation.navigate('Scan', { purpose: 'renew', documentId: id })}
    />
  );
}
