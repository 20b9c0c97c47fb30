import { useState } from 'react';

import { LockedFeatureContent } from '../../features/subscription/LockedFeatureContent';
import { VoyageImportPreview } from '../../features/voyageImport/VoyageImportPreview';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useArePaidFeaturesLocked } from '../../hooks/useEntitlement';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../i18n/TranslatorContext';
import { CsvFileError } from '../../lib/csv/CsvFileError';
import { pickVoyageFile, type VoyageFile } from '../../services/seaService/voyageCsvFiles';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function VoyageImportScreen() {
  const { t, language } = useTranslator();
  const { filePicker } = useServices();
  const arePaidFeaturesLocked = useArePaidFeaturesLocked();
  const [pickResult, setPickResult] = useState<VoyageFile | CsvFileError | null>(null);

  const [pickFile, isReading] = useAsyncAction(async () => {
    try {
      setPickResult((await pickVoyageFile(filePicker, language)) ?? pickResult);
    } catch (error) {
      if (!(error instanceof CsvFileError)) throw error;
      setPickResult(error);
    }
  });

  if (arePaidFeaturesLocked || isReading) {
    return (
      <ScreenLayout>
        {arePaidFeaturesLocked ? (
          <LockedFeatureContent feature="newRecords" />
        ) : (
          <LoadingIndicator />
        )}
      </ScreenLayout>
    );
  }
  if (pickResult === null) {
    return (
      <ScreenLayout>
        <EmptyContent
          icon="upload-file"
          title={t('voyageImport.introTitle')}
          message={t('voyageImport.introMessage')}
        >
          <Button label={t('voyageImport.chooseFile')} onPress={pickFile} />
        </EmptyContent>
      </ScreenLayout>
    );
  }
  if (pickResult instanceof CsvFileError) {
    return (
      <ScreenLayout>
        <EmptyContent
          icon="error"
          tone="danger"
          title={t('voyageImport.errorTitle')}
          message={t(`voyageImport.fileErrors.${pickResult.reason}`, pickResult.values)}
        >
          <Button label={t('voyageImport.chooseAnotherFile')} onPress={pickFile} />
        </EmptyContent>
      </ScreenLayout>
    );
  }
  return <VoyageImportPreview file={pickResult} onPickAnotherFile={pickFile} />;
}
