import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { BackupConditions } from '../../lib/sync/getBackupState';
import { Banner } from '../../ui/Banner';

interface SyncProblemBannersProps {
  conditions: BackupConditions;
}

export function SyncProblemBanners({ conditions }: SyncProblemBannersProps) {
  const { t } = useTranslator();
  const navigation = useRootNavigation();
  const { status, unreadableRecordCount } = conditions;

  return (
    <>
      {status === 'signInLost' && (
        <Banner
          tone="danger"
          icon="no-accounts"
          message={t('backup.signInLostWarning')}
          action={{
            label: t('screenTitles.renewSignIn'),
            onPress: () => navigation.navigate('RenewSignIn'),
          }}
        />
      )}
      {status === 'vaultMismatch' && (
        <Banner
          tone="danger"
          icon="error"
          message={t('backup.vaultMismatchWarning')}
          action={{ label: t('backup.export'), onPress: () => navigation.navigate('DataTransfer') }}
        />
      )}
      {unreadableRecordCount > 0 && (
        <Banner
          tone="warning"
          icon="report-problem"
          title={t('backup.unreadableCount', { count: unreadableRecordCount })}
          message={t('backup.unreadableAdvice')}
        />
      )}
    </>
  );
}
