import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { UserFacingError } from '../../lib/localization/UserFacingError';
import type { ScanFile } from '../../lib/sharing/listScanFiles';
import { runWithOutgoingFile } from '../../services/sharing/outgoingFiles';
import { ListRow } from '../../ui/ListRow';

interface PdfFileRowProps {
  scanFile: ScanFile;
}

export function PdfFileRow({ scanFile: { imageId, fileName, mimeType } }: PdfFileRowProps) {
  const { t } = useTranslator();
  const { fileSharer } = useServices();
  const readImage = useVaultStore('images', (state) => state.readImage);

  const [openPdf, isOpening] = useAsyncAction(async () => {
    const bytes = await readImage(imageId);
    if (!bytes) throw new UserFacingError(`Image ${imageId} has no local file`, 'scan.notOnPhone');
    await runWithOutgoingFile(fileSharer, { fileName, mimeType }, async (file) => {
      await file.appendBytes(bytes);
      await file.openInViewer();
    });
  }, 'scan.pdfViewerFailed');

  return (
    <ListRow
      icon="picture-as-pdf"
      title={t('scan.openPdf')}
      disabled={isOpening}
      onPress={openPdf}
    />
  );
}
