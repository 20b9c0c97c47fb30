import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getBackupState, type BackupConditions } from '../../lib/sync/getBackupState';
import { DetailRow } from '../../ui/DetailRow';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { BACKUP_STATE_APPEARANCE } from './backupStateAppearance';

interface BackupStatusCardProps {
  conditions: BackupConditions;
}

export function BackupStatusCard({ conditions }: BackupStatusCardProps) {
  const { t, formatNumber, formatDateTime } = useTranslator();
  const lastSyncAt = useVaultStore('sync', (state) => state.lastSyncAt);
  const unavailableImageCount = useVaultStore('images', (state) => state.unavailableImageCount);
  const { hasMediaStore, pendingRecordCount, pendingUploadCount, pendingDownloadCount } =
    conditions;
  const backupState = getBackupState(conditions);
  const { icon, tone } = BACKUP_STATE_APPEARANCE[backupState];

  return (
    <RowGroup>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={t(`backup.states.${backupState}.title`)}
        subtitle={t(`backup.states.${backupState}.message`)}
      />
      <DetailRow
        label={t('backup.lastSync')}
        value={lastSyncAt ? formatDateTime(new Date(lastSyncAt)) : t('backup.neverSynced')}
      />
      <DetailRow label={t('backup.pendingChanges')} value={formatNumber(pendingRecordCount)} />
      <DetailRow
        label={t(hasMediaStore ? 'backup.pendingUploads' : 'backup.localOnlyScans')}
        value={formatNumber(pendingUploadCount)}
      />
      {pendingDownloadCount > 0 && (
        <DetailRow
          label={t('backup.pendingDownloads')}
          value={formatNumber(pendingDownloadCount)}
        />
      )}
      {unavailableImageCount > 0 && (
        <DetailRow
          label={t('backup.unavailableScans')}
          value={formatNumber(unavailableImageCount)}
        />
      )}
    </RowGroup>
  );
}
