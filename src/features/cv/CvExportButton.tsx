import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useArePaidFeaturesLocked } from '../../hooks/useEntitlement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { buildCvModel, omitExpiredDocuments } from '../../lib/cv/buildCvModel';
import type { CvModel } from '../../lib/cv/cvModel';
import { renderCvHtml } from '../../lib/cv/renderCvHtml';
import { sanitizeFileName } from '../../lib/sharing/sanitizeFileName';
import { writeAndShareFile } from '../../services/sharing/outgoingFiles';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ExpiredDocumentsSheet } from './ExpiredDocumentsSheet';
import type { Cv } from './useCv';

interface CvExportButtonProps {
  cv: Cv;
}

export function CvExportButton({ cv }: CvExportButtonProps) {
  const { t } = useTranslator();
  const { pdfPrinter, fileSharer } = useServices();
  const navigation = useRootNavigation();
  const arePaidFeaturesLocked = useArePaidFeaturesLocked();
  const [openSheet, setOpenSheet] = useState<'locked' | 'expiredDocuments' | null>(null);

  const [exportPdf, isExporting] = useAsyncAction(async (model: CvModel) => {
    setOpenSheet(null);
    const bytes = await pdfPrinter.printToPdf(renderCvHtml(model));
    const fileName = `${sanitizeFileName(model.documentTitle)}.pdf`;
    await writeAndShareFile(fileSharer, { fileName, mimeType: 'application/pdf' }, (file) =>
      file.appendBytes(bytes),
    );
  }, 'cv.exportFailed');

  function startExport() {
    if (arePaidFeaturesLocked) setOpenSheet('locked');
    else if (cv.expiredDocuments.length > 0) setOpenSheet('expiredDocuments');
    else exportPdf(cv.model);
  }

  function openSubscription() {
    setOpenSheet(null);
    navigation.navigate('Subscription');
  }

  return (
    <>
      <Button
        label={t('cv.export')}
        icon={arePaidFeaturesLocked ? 'lock' : 'picture-as-pdf'}
        isDisabled={cv.model.tables.length === 0 && cv.model.personalDetails === null}
        isBusy={isExporting}
        onPress={startExport}
      />
      {openSheet === 'locked' && (
        <ConfirmationSheet
          title={t('locked.cvExport')}
          message={t('locked.message')}
          confirmLabel={t('locked.subscribe')}
          cancelLabel={t('common.notNow')}
          onConfirm={openSubscription}
          onCancel={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'expiredDocuments' && (
        <ExpiredDocumentsSheet
          documents={cv.expiredDocuments}
          onInclude={() => exportPdf(cv.model)}
          onOmit={() => exportPdf(buildCvModel(omitExpiredDocuments(cv.source)))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
