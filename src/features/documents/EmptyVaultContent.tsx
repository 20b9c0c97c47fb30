import type { ReactNode } from 'react';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';

interface EmptyVaultContentProps {
  /** Further buttons. */
  children?: ReactNode;
}

/** Shown when the vault has no current document. It may have archived ones. */
export function EmptyVaultContent({ children }: EmptyVaultContentProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const hasArchivedDocuments = useVaultStore('records', (state) => state.documents.length > 0);
  return (
    <EmptyContent
      icon="document-scanner"
      title={t('vault.empty.title')}
      message={t('vault.empty.message')}
    >
      <Button
        label={t(hasArchivedDocuments ? 'vault.add' : 'vault.addFirst')}
        onPress={() => navigation.navigate('Scan')}
      />
      {children}
    </EmptyContent>
  );
}
