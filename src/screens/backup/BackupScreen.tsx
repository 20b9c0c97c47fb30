import { BackupStatusCard } from '../../features/backup/BackupStatusCard';
import { ConflictRow } from '../../features/backup/ConflictRow';
import { SyncProblemBanners } from '../../features/backup/SyncProblemBanners';
import { useBackupConditions } from '../../features/backup/useBackupConditions';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/RowGroup';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { SectionHeading } from '../../ui/SectionHeading';
import { SwitchRow } from '../../ui/SwitchRow';

// Conflicts are resolved one at a time, so later ones appear as earlier ones are resolved.
const MAX_VISIBLE_CONFLICT_COUNT = 10;

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslator();
  const conditions = useBackupConditions();
  const conflicts = useVaultStore('records', (state) => state.conflicts);
  const requestSync = useVaultStore('sync', (state) => state.requestSync);
  const updatePreferences = useAppStore('preferences', (state) => state.updatePreferences);
  const [setDataSaver] = useAsyncAction(
    (isDataSaverEnabled: boolean) => updatePreferences({ isDataSaverEnabled }),
    'errors.saveFailed',
  );

  return (
    <ScreenLayout
      footer={
        <Button
          label={t('backup.syncNow')}
          icon="sync"
          isBusy={conditions.isSyncing}
          isDisabled={!conditions.isOnline}
          onPress={() => void requestSync()}
        />
      }
    >
      <SyncProblemBanners conditions={conditions} />
      <BackupStatusCard conditions={conditions} />
      {!conditions.hasMediaStore && (
        <Banner
          tone="warning"
          icon="smartphone"
          message={t('backup.noMediaStoreWarning')}
          action={{ label: t('backup.export'), onPress: () => navigation.navigate('DataTransfer') }}
        />
      )}
      {conflicts.length > 0 && (
        <>
          <SectionHeading title={t('conflicts.listTitle')} />
          <AppText color="muted">{t('conflicts.count', { count: conflicts.length })}</AppText>
          <RowGroup>
            {conflicts.slice(0, MAX_VISIBLE_CONFLICT_COUNT).map((conflict) => (
              <ConflictRow key={conflict.id} conflict={conflict} />
            ))}
          </RowGroup>
        </>
      )}
      <RowGroup>
        <SwitchRow
          icon="data-saver-on"
          title={t('backup.dataSaver')}
          subtitle={t('backup.dataSaverHint')}
          isChecked={conditions.isDataSaverEnabled}
          onChange={setDataSaver}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
