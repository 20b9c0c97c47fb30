import { UnsavedChangesGuard } from '../../features/forms/UnsavedChangesGuard';
import { CapturedPageList } from '../../features/scan/CapturedPageList';
import { CapturePanel } from '../../features/scan/CapturePanel';
import { useScanPages } from '../../features/scan/useScanPages';
import { useScanSaving } from '../../features/scan/useScanSaving';
import { useScanTitle } from '../../features/scan/useScanTitle';
import { LockedFeatureContent } from '../../features/subscription/LockedFeatureContent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useArePaidFeaturesLocked } from '../../hooks/useEntitlement';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { pickGalleryPages, pickPdf } from '../../services/scan/pickScanFiles';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function ScanScreen({ navigation, route: { params } }: ScreenProps<'Scan'>) {
  const { t } = useTranslator();
  const { filePicker } = useServices();
  const arePaidFeaturesLocked = useArePaidFeaturesLocked();
  const deleteDraft = useVaultStore('scanDrafts', (state) => state.deleteDraft);
  useScanTitle(params);
  const saveScan = useScanSaving(params);
  const scanPages = useScanPages(params);
  const { pages, acceptedPageCount, addPages } = scanPages;
  const hasPages = pages.length > 0;

  const [openGallery, isPicking] = useAsyncAction(async () =>
    addPages(await pickGalleryPages(filePicker, acceptedPageCount)),
  );
  const [savePages, isSaving] = useAsyncAction(
    () => saveScan({ mimeType: 'image/jpeg', files: pages }),
    'errors.saveFailed',
  );
  const [importPdf, isImporting] = useAsyncAction(async () => {
    const bytes = await pickPdf(filePicker);
    if (bytes) await saveScan({ mimeType: 'application/pdf', files: [bytes] });
  }, 'errors.saveFailed');

  if (!scanPages.isRestored) {
    return (
      <ScreenLayout>
        <LoadingIndicator />
      </ScreenLayout>
    );
  }

  // Pages captured just before the trial ended can still be saved.
  if (arePaidFeaturesLocked && !hasPages) {
    return (
      <ScreenLayout>
        <LockedFeatureContent feature="scan" />
      </ScreenLayout>
    );
  }

  const footer = hasPages ? (
    <>
      <CapturedPageList scanPages={scanPages} />
      <Button
        label={t('common.continue')}
        isDisabled={isPicking}
        isBusy={isSaving}
        onPress={savePages}
      />
    </>
  ) : (
    <Columns>
      <Button
        label={t('scan.choosePdf')}
        variant="secondary"
        isBusy={isImporting}
        onPress={importPdf}
      />
      {params?.purpose !== 'replace' && (
        <Button
          label={t('scan.enterByHand')}
          variant="secondary"
          onPress={() => navigation.replace('DocumentForm', { predecessorId: params?.documentId })}
        />
      )}
    </Columns>
  );

  return (
    <ScreenLayout footer={footer}>
      <CapturePanel
        canAddPage={acceptedPageCount > 0 && !isPicking && !isSaving}
        onCapture={(page) => addPages([page])}
        onOpenGallery={openGallery}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={hasPages && !isSaving}
        onDiscard={() => void deleteDraft(params)}
      />
    </ScreenLayout>
  );
}
