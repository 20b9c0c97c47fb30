import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVaultStores } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { ImportFileError } from '../../lib/dataTransfer/ImportFileError';
import { openExportArchive } from '../../lib/dataTransfer/openExportArchive';
import type { ImportOptions } from '../../lib/dataTransfer/planImport';
import type { PickedFile } from '../../services/interfaces/fileExchange';
import { createImportPlanner, importArchive } from '../../store/dataTransfer/importArchive';
import { useToasts } from '../../ui/useToasts';
import { ImportErrorSheet } from './ImportErrorSheet';
import { ImportPreviewSheet, type ImportPreview } from './ImportPreviewSheet';
import { usePrompt } from './usePrompt';
import { useTransferProgress } from './useTransferProgress';

export function useImport() {
  const { t } = useTranslator();
  const { showSuccess } = useToasts();
  const { filePicker, clock } = useServices();
  const { records, images } = useVaultStores();
  const { question, requestAnswer, submitAnswer } = usePrompt<ImportPreview, ImportOptions>();
  const { progress, runTransfer, createProgressListener, cancelTransfer } =
    useTransferProgress('dataImport.cancelled');
  const [fileError, setFileError] = useState<ImportFileError | null>(null);

  async function importFile(file: PickedFile) {
    const context = { records, images, clock };
    const archive = await openExportArchive(file, createProgressListener('dataImport.checking'));
    const options = await requestAnswer({
      exportedAt: archive.manifest.exportedAt,
      createPlan: await createImportPlanner(context, archive.manifest),
    });
    if (!options) return;
    const onProgress = createProgressListener('dataImport.saving');
    await importArchive(context, archive, { ...options, onProgress });
    showSuccess(t('dataImport.complete'));
  }

  async function pickAndImportFile() {
    setFileError(null);
    const file = await filePicker.pickFile('zip');
    if (!file) return;
    try {
      await importFile(file);
    } catch (error) {
      if (!(error instanceof ImportFileError)) throw error;
      setFileError(error);
    } finally {
      await file.deleteCopy();
    }
  }

  const [startTransfer, isRunning] = useAsyncAction(
    () => runTransfer(pickAndImportFile),
    'errors.saveFailed',
  );

  const sheet = question ? (
    <ImportPreviewSheet
      {...question}
      onConfirm={submitAnswer}
      onCancel={() => submitAnswer(null)}
    />
  ) : (
    fileError && (
      <ImportErrorSheet
        error={fileError}
        onRetry={startTransfer}
        onClose={() => setFileError(null)}
      />
    )
  );
  return { startTransfer, cancelTransfer, isRunning, progress, sheet };
}
