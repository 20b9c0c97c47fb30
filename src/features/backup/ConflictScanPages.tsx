import { StyleSheet, View } from 'react-native';

import type { VaultDocument } from '../../lib/documents/vaultDocument';
import { listScanFiles } from '../../lib/sharing/listScanFiles';
import { PdfFileRow } from '../scan/PdfFileRow';
import { StoredPageImage } from '../scan/StoredPageImage';

interface ConflictScanPagesProps {
  document: VaultDocument;
}

/** Shows each page in full, because the page viewer cannot open a conflict entry. */
export function ConflictScanPages({ document }: ConflictScanPagesProps) {
  return listScanFiles([document]).map((scanFile) =>
    document.scanMimeType === 'application/pdf' ? (
      <PdfFileRow key={scanFile.imageId} scanFile={scanFile} />
    ) : (
      <View key={scanFile.imageId} style={styles.page}>
        <StoredPageImage imageId={scanFile.imageId} contentFit="contain" />
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: 4 / 3 },
});
