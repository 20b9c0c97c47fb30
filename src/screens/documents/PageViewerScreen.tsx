import { StyleSheet, View } from 'react-native';

import { MissingDocumentContent } from '../../features/documents/MissingDocumentContent';
import { ZoomablePage } from '../../features/scan/ZoomablePage';
import { useDocument } from '../../hooks/useDocuments';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function PageViewerScreen({ navigation, route: { params } }: ScreenProps<'PageViewer'>) {
  const { t } = useTranslator();
  const imageIds = useDocument(params.documentId)?.imageIds ?? [];
  const lastPageIndex = imageIds.length - 1;
  // A sync can replace the scan with a shorter one.
  const pageIndex = Math.min(params.pageIndex, lastPageIndex);
  const imageId = imageIds[pageIndex];
  if (imageId === undefined) return <MissingDocumentContent />;

  const pager = imageIds.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t('scan.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => navigation.setParams({ pageIndex: pageIndex - 1 })}
      />
      <AppText aria-live="polite" variant="bodyStrong">
        {t('scan.pagePosition', { page: pageIndex + 1, total: imageIds.length })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('scan.nextPage')}
        isDisabled={pageIndex === lastPageIndex}
        onPress={() => navigation.setParams({ pageIndex: pageIndex + 1 })}
      />
    </View>
  );

  return (
    <ScreenLayout isScrollable={false} footer={pager}>
      <ZoomablePage key={imageId} imageId={imageId} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
