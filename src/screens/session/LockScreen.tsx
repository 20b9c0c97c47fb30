import { useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppLogo } from '../../features/session/AppLogo';
import { BiometricUnlockButton } from '../../features/session/BiometricUnlockButton';
import { PinForm } from '../../features/session/PinForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ScreenLayout } from '../../ui/ScreenLayout';
import { TextButton } from '../../ui/TextButton';
import { useHardwareBackPress } from '../../ui/useHardwareBackPress';
import { LockResetScreen } from './LockResetScreen';

export function LockScreen() {
  const { t } = useTranslator();
  const lockMethod = useAppStore('lock', (state) => state.lockSettings?.method);
  const unlockVault = useAppStore('lock', (state) => state.unlockVault);
  const [isResetting, setIsResetting] = useState(false);
  const hasPinLock = lockMethod === 'pin';

  // Without this handler, the navigator behind the lock would receive the press.
  useHardwareBackPress(() => (isResetting ? setIsResetting(false) : BackHandler.exitApp()));

  if (!lockMethod) return <LockResetScreen />;
  if (isResetting) return <LockResetScreen onCancel={() => setIsResetting(false)} />;
  return (
    <ScreenLayout
      footer={
        <>
          {hasPinLock ? (
            <PinForm onVerified={unlockVault} />
          ) : (
            <BiometricUnlockButton onVerified={unlockVault} />
          )}
          <TextButton
            label={t(hasPinLock ? 'lock.forgotPin' : 'lock.useRecoveryCode')}
            onPress={() => setIsResetting(true)}
          />
        </>
      }
    >
      <View style={styles.content}>
        <AppLogo />
        <AppText role="heading" variant="title" style={styles.text}>
          {t('lock.title')}
        </AppText>
        <AppText color="muted" style={styles.text}>
          {t(hasPinLock ? 'lock.pinMessage' : 'lock.biometricsMessage')}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  text: { textAlign: 'center' },
});
