import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTranslator } from '../../i18n/TranslatorContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { DetailRow } from '../../ui/DetailRow';
import { RowGroup } from '../../ui/RowGroup';
import { useBackupConditions } from '../backup/useBackupConditions';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps) {
  const { t, formatNumber } = useTranslator();
  const navigation = useRootNavigation();
  const { pendingRecordCount, pendingUploadCount } = useBackupConditions();
  const [signOut, isSigningOut] = useAsyncAction(useAppStore('session', (state) => state.signOut));

  function openRecoveryCode() {
    onClose();
    navigation.navigate('RecoveryCode');
  }

  return (
    <ConfirmationSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isDestructive
      isBusy={isSigningOut}
      onConfirm={signOut}
      onCancel={onClose}
    >
      {pendingRecordCount + pendingUploadCount > 0 && (
        <>
          <Banner
            tone="warning"
            icon="cloud-off"
            title={t('signOut.unsyncedTitle')}
            message={t('signOut.unsyncedMessage')}
          />
          <RowGroup>
            <DetailRow
              label={t('backup.pendingChanges')}
              value={formatNumber(pendingRecordCount)}
            />
            <DetailRow
              label={t('backup.localOnlyScans')}
              value={formatNumber(pendingUploadCount)}
            />
          </RowGroup>
        </>
      )}
      <Button
        label={t('recoveryCode.show')}
        variant="secondary"
        icon="key"
        onPress={openRecoveryCode}
      />
    </ConfirmationSheet>
  );
}
