import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { DeletionConsequences } from '../../features/settings/DeletionConsequences';
import { useAccountDeletion } from '../../features/settings/useAccountDeletion';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { ScreenProps } from '../../navigation/routeParams';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { ScreenLayout } from '../../ui/ScreenLayout';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslator();
  const isOnline = useAppStore('environment', (state) => state.isOnline);
  const email = useAppStore('session', (state) => state.session?.email ?? '');
  const { deleteAccount, eraseVault, status, reauthenticationSheet } = useAccountDeletion();
  const isDeleting = status === 'deleting';
  const [openSheet, setOpenSheet] = useState<'deletion' | 'erasure' | null>(null);
  // Only this screen reports a failed deletion.
  usePreventRemove(isDeleting, () => undefined);

  function confirmAction() {
    setOpenSheet(null);
    if (openSheet === 'deletion') deleteAccount();
    else eraseVault();
  }

  const sheetProps = {
    isDestructive: true,
    onConfirm: confirmAction,
    onCancel: () => setOpenSheet(null),
  };
  const footer = (
    <>
      {isDeleting && <Banner tone="neutral" message={t('deleteAccount.progress')} />}
      {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('deleteAccount.offline')} />}
      {status === 'interrupted' && (
        <Banner
          tone="danger"
          title={t('deleteAccount.failedTitle')}
          message={t('deleteAccount.failedMessage')}
        />
      )}
      <Button
        label={t('deleteAccount.start')}
        variant="destructive"
        isBusy={isDeleting}
        isDisabled={!isOnline}
        onPress={() => setOpenSheet('deletion')}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      {status === 'signInLost' && (
        <Banner tone="warning" icon="no-accounts" message={t('deleteAccount.signInLost')}>
          <Button
            label={t('screenTitles.renewSignIn')}
            onPress={() => navigation.navigate('RenewSignIn')}
          />
          <Button
            label={t('deleteAccount.erase')}
            variant="secondary"
            onPress={() => setOpenSheet('erasure')}
          />
        </Banner>
      )}
      <DeletionConsequences email={email} />
      <Button
        label={t('deleteAccount.exportFirst')}
        variant="secondary"
        icon="file-upload"
        isDisabled={isDeleting}
        onPress={() => navigation.navigate('DataTransfer')}
      />
      {openSheet === 'deletion' && (
        <ConfirmationSheet
          {...sheetProps}
          title={t('deleteAccount.confirmTitle')}
          message={t('deleteAccount.confirmMessage', { email })}
          confirmLabel={t('deleteAccount.confirm')}
        />
      )}
      {openSheet === 'erasure' && (
        <ConfirmationSheet
          {...sheetProps}
          title={t('deleteAccount.warningTitle')}
          message={t('deleteAccount.eraseMessage')}
          confirmLabel={t('deleteAccount.erase')}
        />
      )}
      {reauthenticationSheet}
    </ScreenLayout>
  );
}
