import { useContext, useEffect, useMemo, useRef, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultDocument } from '../../lib/documents/vaultDocument';
import type { ImageSizes } from '../../lib/images/imageSizes';
import { formatFileSize } from '../../lib/localization/formatFileSize';
import { describeScan } from '../../lib/sharing/describeScan';
import { planCopies } from '../../lib/sharing/planCopies';
import { shareCopies } from '../../services/sharing/shareCopies';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { HiddenByLockContext } from '../../ui/HiddenByLockContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ProgressBar } from '../../ui/ProgressBar';
import { SplitRow } from '../../ui/SplitRow';
import { DocumentWarningList } from './DocumentWarningList';

interface ShareCopiesFooterProps {
  selectedDocuments: readonly VaultDocument[];
  imageSizes: ImageSizes;
}

export function ShareCopiesFooter({ selectedDocuments, imageSizes }: ShareCopiesFooterProps) {
  const { t } = useTranslator();
  const { fileSharer } = useServices();
  const { displayName: name } = useProfile();
  const readImage = useVaultStore('images', (state) => state.readImage);
  const isHiddenByLock = useContext(HiddenByLockContext);
  const [isConfirming, setIsConfirming] = useState(false);
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const archiveTitle = name
    ? t('shareCopies.archiveTitle', { name })
    : t('shareCopies.untitledArchive');
  const plan = useMemo(
    () => planCopies(selectedDocuments, imageSizes, archiveTitle),
    [selectedDocuments, imageSizes, archiveTitle],
  );
  const { outputFile, byteCount, incompleteDocuments } = plan;
  const incompleteMessage =
    incompleteDocuments.length > 0 &&
    t('shareCopies.incomplete.title', { count: incompleteDocuments.length });

  // The share sheet must not open after the user has left the screen, or over the lock screen.
  useEffect(() => () => abortControllerRef.current?.abort(), [isHiddenByLock]);

  const [startSharing, isSharing] = useAsyncAction(async () => {
    setIsConfirming(false);
    setProgress(0);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    await shareCopies(plan, { fileSharer, readImage, signal, onProgress: setProgress });
  }, 'shareCopies.failed');

  return (
    <>
      {outputFile && (
        <SplitRow>
          <AppText variant="label">{outputFile.fileName}</AppText>
          <AppText variant="bodyStrong" aria-live="polite">
            {formatFileSize(byteCount, t)}
          </AppText>
        </SplitRow>
      )}
      {incompleteMessage && (
        <AppText variant="caption" color="warning">
          {incompleteMessage}
        </AppText>
      )}
      {isSharing && <ProgressBar label={t('shareCopies.preparing')} fraction={progress} />}
      <Button
        label={t('shareCopies.share')}
        icon="share"
        isDisabled={!outputFile}
        isBusy={isSharing}
        onPress={incompleteMessage ? () => setIsConfirming(true) : startSharing}
      />
      {isConfirming && incompleteMessage && (
        <ConfirmationSheet
          title={incompleteMessage}
          message={t('shareCopies.incomplete.message')}
          confirmLabel={t('shareCopies.incomplete.confirm')}
          onConfirm={startSharing}
          onCancel={() => setIsConfirming(false)}
        >
          <DocumentWarningList
            documents={incompleteDocuments}
            getWarning={(document) => describeScan(document, imageSizes, t)}
          />
        </ConfirmationSheet>
      )}
    </>
  );
}
