import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { KeyCreationScreen } from '../screens/session/KeyCreationScreen';
import { KeyLookupScreen } from '../screens/session/KeyLookupScreen';
import { KeyRestoreScreen } from '../screens/session/KeyRestoreScreen';
import { LockSetupScreen } from '../screens/session/LockSetupScreen';
import { NotificationSetupScreen } from '../screens/session/NotificationSetupScreen';
import { RecordDownloadScreen } from '../screens/session/RecordDownloadScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { LoadGate } from './LoadGate';
import { LockGate } from './LockGate';
import { VaultNavigation } from './VaultNavigation';
import { VaultProvider } from './VaultProvider';

/** Renders the screen of the session's step. No navigation action can skip a step. */
export function SessionRouter() {
  const { operatingSystem } = useServices();
  const session = useAppStore('session', (state) => state.session);
  const vaultSession = useAppStore('session', (state) => state.vaultSession);
  const completeSignOut = useAppStore('session', (state) => state.completeSignOut);
  useEffect(() => void operatingSystem.hideSplashScreen(), [operatingSystem]);

  if (!session) return <SignInScreen />;
  const { step } = session;
  if (step === 'signOut' || step === 'erasure') return <LoadGate loadData={completeSignOut} />;
  if (step === 'keyCreation') return <KeyCreationScreen />;
  if (step === 'keyRestore') return <KeyRestoreScreen session={session} />;
  if (step === 'keyLookup' || !vaultSession) return <KeyLookupScreen email={session.email} />;
  if (step === 'lockSetup') return <LockSetupScreen />;
  return (
    <LockGate>
      {step === 'notificationSetup' ? (
        <NotificationSetupScreen />
      ) : (
        <VaultProvider vaultSession={vaultSession}>
          {step === 'recordDownload' ? <RecordDownloadScreen /> : <VaultNavigation />}
        </VaultProvider>
      )}
    </LockGate>
  );
}
