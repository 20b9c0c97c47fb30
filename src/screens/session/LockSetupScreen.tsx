import { LockSetupForm } from '../../features/session/LockSetupForm';
import { useAppStore } from '../../hooks/useAppStore';

export function LockSetupScreen() {
  const completeLockSetup = useAppStore('session', (state) => state.completeLockSetup);
  return <LockSetupForm stage="lock" onSaved={completeLockSetup} />;
}
