import { useMemo, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useVoyages } from '../../hooks/useVoyages';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { DateOrder } from '../../lib/voyageCsv/dateCells';
import { planVoyageImport } from '../../lib/voyageCsv/planVoyageImport';
import type { VoyageFile } from '../../services/seaService/voyageCsvFiles';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { useToasts } from '../../ui/useToasts';
import { DateOrderQuestion } from './DateOrderQuestion';
import { VoyageImportPlanList } from './VoyageImportPlanList';

interface VoyageImportPreviewProps {
  file: VoyageFile;
  onPickAnotherFile: () => void;
}

export function VoyageImportPreview({ file, onPickAnotherFile }: VoyageImportPreviewProps) {
  const { t, language } = useTranslator();
  const { showSuccess } = useToasts();
  const navigation = useRootNavigation();
  const currentDate = useCurrentDate();
  const existingVoyages = useVoyages();
  const createRecords = useVaultStore('records', (state) => state.createRecords);
  const [selectedDateOrder, setSelectedDateOrder] = useState<DateOrder | null>(null);
  const plan = useMemo(
    () =>
      planVoyageImport(file.rows, { language, currentDate, existingVoyages, selectedDateOrder }),
    [file, language, currentDate, existingVoyages, selectedDateOrder],
  );
  const { voyages, ambiguousDate, dateOrder, duplicateCount } = plan;

  const [importVoyages, isImporting] = useAsyncAction(async () => {
    await createRecords('voyage', voyages);
    showSuccess(t('voyageImport.imported', { count: voyages.length }));
    navigation.goBack();
  }, 'errors.saveFailed');

  const ignoredColumns = file.ignoredHeaders.join(', ');
  const summary = (
    <>
      <RowGroup>
        <ListRow
          icon="table-chart"
          title={file.fileName}
          subtitle={ignoredColumns && t('voyageImport.ignoredColumns', { columns: ignoredColumns })}
        />
      </RowGroup>
      {ambiguousDate && (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          dateOrder={dateOrder}
          onSelect={setSelectedDateOrder}
        />
      )}
      {duplicateCount > 0 && (
        <Banner
          tone="neutral"
          icon="content-copy"
          title={voyages.length === 0 ? t('voyageImport.nothingNew') : undefined}
          message={t('voyageImport.duplicates', { count: duplicateCount })}
        />
      )}
    </>
  );
  const footer = (
    <>
      {voyages.length > 0 && (
        <Button
          label={t('voyageImport.confirm', { count: voyages.length })}
          isBusy={isImporting}
          onPress={importVoyages}
        />
      )}
      <Button
        label={t('voyageImport.chooseAnotherFile')}
        variant="secondary"
        isDisabled={isImporting}
        onPress={onPickAnotherFile}
      />
    </>
  );

  return (
    <ScreenLayout isScrollable={false} footer={footer}>
      <VoyageImportPlanList plan={plan} headers={file.headers} summary={summary} />
    </ScreenLayout>
  );
}
