import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { listScanFiles } from '../../lib/sharing/listScanFiles';
import { SPACING } from '../../theme/tokens';
import { IconTile } from '../../ui/IconTile';
import { RowGroup } from '../../ui/RowGroup';
import { PageThumbnail } from './PageThumbnail';
import { PdfFileRow } from './PdfFileRow';
import { StoredPageImage } from './StoredPageImage';

interface ScanPreviewProps {
  document: VaultDocument;
  minHeight: number;
}

/** The stored pages side by side, or the row that opens a stored PDF. */
export function ScanPreview({ document, minHeight }: ScanPreviewProps) {
  const navigation = useRootNavigation();
  const { id: documentId, imageIds, scanMimeType } = document;
  if (imageIds.length === 0) return null;

  if (scanMimeType === 'application/pdf') {
    return (
      <RowGroup>
        {listScanFiles([document]).map((scanFile) => (
          <PdfFileRow key={scanFile.imageId} scanFile={scanFile} />
        ))}
      </RowGroup>
    );
  }

  return (
    <View style={styles.row}>
      {imageIds.map((imageId, pageIndex) => (
        <PageThumbnail
          key={imageId}
          pageIndex={pageIndex}
          pageCount={imageIds.length}
          onPress={() => navigation.navigate('PageViewer', { documentId, pageIndex })}
          style={{ flex: 1, minHeight }}
        >
          <StoredPageImage imageId={imageId} contentFit="cover" />
          <View style={styles.zoomIcon}>
            <IconTile icon="zoom-in" size={32} />
          </View>
        </PageThumbnail>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  zoomIcon: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
