import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVaultStore } from '../../hooks/useVaultStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyContent } from '../../ui/EmptyContent';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { TextButton } from '../../ui/TextButton';

/** Shown after a restore until the first pull is saved, so that Home does not appear empty. */
export function RecordDownloadScreen() {
  const { t } = useTranslator();
  const scanMessageKey = useServices().mediaStore
    ? 'restore.downloadMessage'
    : 'restore.scansNotBackedUp';
  const completeStep = useAppStore('session', (state) => state.completeRecordDownload);
  const hasCompletedFirstPull = useVaultStore('sync', (state) => state.hasCompletedFirstPull);
  const isInterrupted = useVaultStore(
    'sync',
    (state) => state.status !== 'idle' && !state.isSyncing && !state.hasCompletedFirstPull,
  );
  const requestSync = useVaultStore('sync', (state) => state.requestSync);
  const recordCount = useVaultStore(
    'records',
    (state) => state.documents.length + state.voyages.length,
  );
  const profileLanguage = useVaultStore('records', (state) => state.profile.language);
  const selectedLanguage = useAppStore('preferences', (state) => state.preferences.language);
  const updatePreferences = useAppStore('preferences', (state) => state.updatePreferences);
  const [openVault] = useAsyncAction(async () => {
    await updatePreferences({ language: selectedLanguage ?? profileLanguage });
    await completeStep();
  }, 'errors.saveFailed');
  const onFirstPull = useEffectEvent(openVault);

  useEffect(() => {
    if (hasCompletedFirstPull) onFirstPull();
  }, [hasCompletedFirstPull]);

  return (
    <ScreenLayout footer={<TextButton label={t('restore.openVault')} onPress={openVault} />}>
      <EmptyContent
        icon={isInterrupted ? 'cloud-off' : 'cloud-download'}
        tone={isInterrupted ? 'warning' : 'primary'}
        title={t('restore.downloadTitle')}
        message={t(isInterrupted ? 'restore.interrupted' : scanMessageKey)}
      >
        {recordCount > 0 && (
          <AppText aria-live="polite" variant="bodyStrong" style={styles.recordCount}>
            {t('restore.recordCount', { count: recordCount })}
          </AppText>
        )}
        {isInterrupted ? (
          <Button label={t('common.retry')} onPress={() => void requestSync()} />
        ) : (
          <LoadingIndicator />
        )}
      </EmptyContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  recordCount: { textAlign: 'center' },
});
