import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isConfirmedDocument, isCurrentDocument } from '../../lib/documents/documentStatus';
import { getDocumentTitle } from '../../lib/documents/getDocumentTitle';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { useToasts } from '../../ui/useToasts';
import { DeleteDocumentSheet } from './DeleteDocumentSheet';
import { useDocumentArchiving } from './useDocumentArchiving';

interface DocumentHeaderActionsProps {
  document: VaultDocument;
}

/** Sets the native header's title and buttons, and renders the sheets that the buttons open. */
export function DocumentHeaderActions({ document }: DocumentHeaderActionsProps) {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const setArchived = useDocumentArchiving();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const documentId = document.id;
  const title = getDocumentTitle(document, t);
  const hasScan = document.imageIds.length > 0;
  const archiveAction = isCurrentDocument(document) ? 'archive' : 'unarchive';

  const [toggleArchived] = useAsyncAction(async () => {
    await setArchived(documentId, archiveAction === 'archive');
    showSuccess(t(`documentDetail.${archiveAction}.done`));
  }, 'errors.saveFailed');

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <View style={styles.buttons}>
          {hasScan && (
            <IconButton
              icon="share"
              label={t('documentDetail.share')}
              onPress={() => navigation.navigate('ShareCopies', { documentIds: [documentId] })}
            />
          )}
          <IconButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('DocumentForm', { documentId })}
          />
          <IconButton
            icon="more-vert"
            label={t('common.moreActions')}
            onPress={() => setOpenSheet('menu')}
          />
        </View>
      ),
    });
    return () =>
      navigation.setOptions({ title: t('screenTitles.documentDetail'), headerRight: undefined });
  }, [documentId, hasScan, navigation, t, title]);

  const scanItem: MenuItem = {
    icon: 'document-scanner',
    title: t(hasScan ? 'documentDetail.replaceScan' : 'documentDetail.addScan'),
    onPress: () => navigation.navigate('Scan', { purpose: 'replace', documentId }),
  };
  const archiveItem: MenuItem = {
    icon: archiveAction,
    title: t(`documentDetail.${archiveAction}.title`),
    subtitle: t(`documentDetail.${archiveAction}.hint`),
    onPress: toggleArchived,
  };
  const deleteItem: MenuItem = {
    icon: 'delete',
    iconTone: 'danger',
    title: t('common.delete'),
    onPress: () => setOpenSheet('delete'),
  };

  if (openSheet === null) return null;
  if (openSheet === 'delete') {
    return <DeleteDocumentSheet document={document} onCancel={() => setOpenSheet(null)} />;
  }
  const items = [scanItem, ...(isConfirmedDocument(document) ? [archiveItem] : []), deleteItem];
  return <MenuSheet title={title} items={items} onClose={() => setOpenSheet(null)} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
