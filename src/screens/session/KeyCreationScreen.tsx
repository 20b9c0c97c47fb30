import { useCallback, useState } from 'react';

import { ChangeAccountButton } from '../../features/session/ChangeAccountButton';
import { RecoveryCodeCard } from '../../features/session/RecoveryCodeCard';
import { SetupLayout } from '../../features/session/SetupLayout';
import { useMountTask } from '../../features/session/useMountTask';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { VaultKey } from '../../lib/crypto/VaultKey';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ProgressCard } from '../../ui/ProgressCard';

export function KeyCreationScreen() {
  const { t } = useTranslator();
  const readRecoveryCode = useAppStore('session', (state) => state.readRecoveryCode);
  const prepareVaultKey = useAppStore('session', (state) => state.prepareVaultKey);
  const publishVaultKey = useAppStore('session', (state) => state.publishVaultKey);
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [vaultKey, setVaultKey] = useState<VaultKey | null>(null);
  const [progressFraction, setProgressFraction] = useState(0);
  const [isCodeSaved, setIsCodeSaved] = useState(false);

  const prepareVault = useCallback(async () => {
    setRecoveryCode(await readRecoveryCode());
    setVaultKey(await prepareVaultKey(setProgressFraction));
  }, [readRecoveryCode, prepareVaultKey]);
  const { errorKey, retryTask } = useMountTask(prepareVault);
  const [createVault, isCreating] = useAsyncAction(async () => {
    if (vaultKey) await publishVaultKey(vaultKey);
  });

  const isWaiting = isCodeSaved && !vaultKey && !errorKey;
  const progressCard = (
    <ProgressCard label={t('recoveryCode.securing')} fraction={vaultKey ? 1 : progressFraction} />
  );

  return (
    <SetupLayout
      stage="recoveryCode"
      title={t('recoveryCode.title')}
      message={t('recoveryCode.message')}
      footer={
        <>
          {/* On a small screen, the card's usual position is outside the viewport. */}
          {isWaiting && progressCard}
          <ChoiceRow
            role="checkbox"
            title={t('recoveryCode.saved')}
            isChecked={isCodeSaved}
            isDisabled={recoveryCode === null || isCreating}
            onPress={() => setIsCodeSaved(!isCodeSaved)}
          />
          <Button
            label={t('common.continue')}
            isDisabled={!isCodeSaved || !vaultKey}
            isBusy={isCreating}
            onPress={createVault}
          />
        </>
      }
    >
      {recoveryCode !== null && <RecoveryCodeCard recoveryCode={recoveryCode} />}
      {errorKey ? (
        <Banner
          tone="danger"
          message={t(errorKey)}
          action={{ label: t('common.retry'), onPress: retryTask }}
        />
      ) : (
        !isWaiting && progressCard
      )}
      <ChangeAccountButton isDisabled={isCreating} />
    </SetupLayout>
  );
}
