import { ExportSummary } from '../../features/dataTransfer/ExportSummary';
import { useExport } from '../../features/dataTransfer/useExport';
import { useImport } from '../../features/dataTransfer/useImport';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressCard } from '../../ui/ProgressCard';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';

export function DataTransferScreen() {
  const { t } = useTranslator();
  const exportTask = useExport();
  const importTask = useImport();
  const { progress, cancelTransfer } = exportTask.isRunning ? exportTask : importTask;

  const footer = progress && (
    <>
      <ProgressCard label={t(progress.labelKey)} fraction={progress.fraction} />
      <Button label={t('common.cancel')} variant="secondary" onPress={cancelTransfer} />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <SectionHeading title={t('dataExport.title')} />
      <AppText color="muted">{t('dataExport.message')}</AppText>
      <ExportSummary />
      <Banner tone="warning" icon="lock-open" message={t('dataExport.notEncrypted')} />
      <Button
        label={t('dataExport.start')}
        icon="file-upload"
        isBusy={exportTask.isRunning}
        isDisabled={importTask.isRunning}
        onPress={exportTask.startTransfer}
      />
      <SectionHeading title={t('dataImport.title')} />
      <AppText color="muted">{t('dataImport.message')}</AppText>
      <Button
        label={t('dataImport.start')}
        variant="secondary"
        icon="folder-zip"
        isBusy={importTask.isRunning}
        isDisabled={exportTask.isRunning}
        onPress={importTask.startTransfer}
      />
      {exportTask.sheet}
      {importTask.sheet}
    </ScreenLayout>
  );
}
