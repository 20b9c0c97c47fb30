import { useMemo, useState } from 'react';

import { useArePaidFeaturesLocked } from '../../hooks/useEntitlement';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ImportOptions } from '../../lib/dataTransfer/planImport';
import type { IsoInstant } from '../../lib/dates/isoDate';
import type { ImportPlanner } from '../../store/dataTransfer/importArchive';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';

export interface ImportPreview {
  exportedAt: IsoInstant;
  createPlan: ImportPlanner;
}

interface ImportPreviewSheetProps extends ImportPreview {
  onConfirm: (options: ImportOptions) => void;
  onCancel: () => void;
}

const COUNT_NAMES = ['added', 'updated', 'scans', 'unchanged', 'retained', 'missingScans'] as const;

export function ImportPreviewSheet({
  exportedAt,
  createPlan,
  onConfirm,
  onCancel,
}: ImportPreviewSheetProps) {
  const { t, formatNumber, formatDateTime } = useTranslator();
  const navigation = useRootNavigation();
  const canAddRecords = !useArePaidFeaturesLocked();
  const [shouldRestoreDeleted, setShouldRestoreDeleted] = useState(false);
  const { actionCounts, scans, missingScanCount, hasChanges } = useMemo(
    () => createPlan({ canAddRecords, shouldRestoreDeleted }),
    [createPlan, canAddRecords, shouldRestoreDeleted],
  );
  const counts = { ...actionCounts, scans: scans.length, missingScans: missingScanCount };

  function openSubscription() {
    onCancel();
    navigation.navigate('Subscription');
  }

  return (
    <Sheet title={t('dataImport.previewTitle')} onClose={onCancel}>
      <AppText color="muted">
        {t('dataImport.exportedAt', { time: formatDateTime(new Date(exportedAt)) })}
      </AppText>
      <RowGroup>
        {COUNT_NAMES.filter((name) => counts[name] > 0).map((name) => (
          <DetailRow
            key={name}
            label={t(`dataImport.counts.${name}`)}
            value={formatNumber(counts[name])}
          />
        ))}
        {canAddRecords && counts.deleted > 0 && (
          <SwitchRow
            icon="restore-from-trash"
            title={t('dataImport.restoreDeleted', { count: counts.deleted })}
            isChecked={shouldRestoreDeleted}
            onChange={setShouldRestoreDeleted}
          />
        )}
      </RowGroup>
      {!canAddRecords && counts.added + counts.deleted > 0 ? (
        <Banner
          tone="warning"
          icon="lock"
          message={t('locked.newRecords')}
          action={{ label: t('locked.subscribe'), onPress: openSubscription }}
        />
      ) : (
        !hasChanges &&
        counts.deleted === 0 && <AppText color="muted">{t('dataImport.noChanges')}</AppText>
      )}
      <Button
        label={t('dataImport.confirm')}
        isDisabled={!hasChanges}
        onPress={() => onConfirm({ canAddRecords, shouldRestoreDeleted })}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
