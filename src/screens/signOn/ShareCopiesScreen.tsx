import { useMemo } from 'react';

import { ShareCopiesForm } from '../../features/sharing/ShareCopiesForm';
import { useDocuments } from '../../hooks/useDocuments';
import { useImageSizes } from '../../hooks/useImageSizes';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isCurrentDocument } from '../../lib/documents/documentStatus';
import type { ScreenProps } from '../../navigation/routeParams';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function ShareCopiesScreen({ route, navigation }: ScreenProps<'ShareCopies'>) {
  const { t } = useTranslator();
  const allDocuments = useDocuments();
  const { imageSizes, hasFailed, retryRead } = useImageSizes();
  const initialIds = useMemo(() => new Set(route.params.documentIds), [route.params]);
  const documents = useMemo(
    () =>
      allDocuments.filter((document) => isCurrentDocument(document) || initialIds.has(document.id)),
    [allDocuments, initialIds],
  );

  if (documents.length === 0) {
    return (
      <ScreenLayout>
        <EmptyContent
          icon="share"
          title={t('shareCopies.empty.title')}
          message={t('shareCopies.empty.message')}
        >
          <Button label={t('vault.add')} onPress={() => navigation.navigate('Scan')} />
        </EmptyContent>
      </ScreenLayout>
    );
  }
  if (hasFailed || !imageSizes) {
    const retryAction = { label: t('common.retry'), onPress: retryRead };
    return (
      <ScreenLayout>
        {hasFailed ? (
          <Banner tone="danger" icon="error" message={t('errors.generic')} action={retryAction} />
        ) : (
          <LoadingIndicator />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ShareCopiesForm
      documents={documents}
      initialDocumentIds={initialIds}
      imageSizes={imageSizes}
    />
  );
}
