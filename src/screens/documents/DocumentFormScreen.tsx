import { useLayoutEffect, useState } from 'react';

import { DocumentForm } from '../../features/documentForm/DocumentForm';
import { MissingDocumentContent } from '../../features/documents/MissingDocumentContent';
import { LockedFeatureContent } from '../../features/subscription/LockedFeatureContent';
import { useIsRecordCreationLocked } from '../../features/subscription/useIsRecordCreationLocked';
import { useDocument } from '../../hooks/useDocuments';
import { useProfile } from '../../hooks/useProfile';
import { useTranslator } from '../../i18n/TranslatorContext';
import { createBlankDocument } from '../../lib/documents/createBlankDocument';
import { pickDocumentFields } from '../../lib/documents/documentFields';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { TranslationKey } from '../../lib/localization/messages';
import type { ScreenProps } from '../../navigation/routeParams';
import { ScreenLayout } from '../../ui/ScreenLayout';

function getTitleKey(document: VaultDocument | undefined): TranslationKey {
  if (!document) return 'documentForm.newTitle';
  return document.extractionState === 'none'
    ? 'documentForm.editTitle'
    : 'screenTitles.documentForm';
}

export function DocumentFormScreen({ navigation, route: { params } }: ScreenProps<'DocumentForm'>) {
  const { t } = useTranslator();
  const profile = useProfile();
  const predecessor = useDocument(params?.predecessorId);
  const currentDocument = useDocument(params?.documentId);
  // Typed values survive a deletion on another device.
  const [openedDocument] = useState(currentDocument);
  const isCreationLocked = useIsRecordCreationLocked();

  const title = t(getTitleKey(openedDocument));
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (openedDocument) {
    // The scan and its result are the current ones; the save is compared with the opened fields.
    const document = {
      ...(currentDocument ?? openedDocument),
      ...pickDocumentFields(openedDocument),
      baseUpdatedAt: openedDocument.baseUpdatedAt,
    };
    return <DocumentForm document={document} />;
  }
  if (params?.documentId) return <MissingDocumentContent />;
  if (!isCreationLocked) {
    return <DocumentForm document={createBlankDocument(profile, predecessor)} />;
  }
  return (
    <ScreenLayout>
      <LockedFeatureContent feature="newRecords" />
    </ScreenLayout>
  );
}
