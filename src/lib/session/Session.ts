/**
 * The persisted position in the account's life cycle on this phone. Set-up runs `keyLookup`, then
 * `keyCreation` or `keyRestore`, then `lockSetup`, `notificationSetup` and, after a restore,
 * `recordDownload`. `signOut` and `erasure` are persisted so that an interrupted one completes.
 */
type SessionStep =
  | 'keyLookup'
  | 'keyCreation'
  | 'keyRestore'
  | 'lockSetup'
  | 'notificationSetup'
  | 'recordDownload'
  | 'complete'
  | 'signOut'
  | 'erasure';

export interface Session {
  uid: string;
  email: string;
  step: SessionStep;
  /** The vault existed before this sign-in. */
  isRestore: boolean;
  /** Another device created the vault key first, which invalidates the code that this one showed. */
  hasKeyConflict: boolean;
}

const STEPS_WITH_DATA_KEY: readonly SessionStep[] = [
  'keyCreation',
  'lockSetup',
  'notificationSetup',
  'recordDownload',
  'complete',
];

export function requiresDataKey(step: SessionStep): boolean {
  return STEPS_WITH_DATA_KEY.includes(step);
}

/** Returns the step at which a launch resumes. */
export function getLaunchStep({ step, isRestore }: Session, hasDataKey: boolean): SessionStep {
  // The lookup finds the existing vault key and leads to the restore, never to a new data key.
  if (requiresDataKey(step) && !hasDataKey) return 'keyLookup';
  // Whoever relaunches the app must not choose the lock of a vault that has content. The next step
  // is behind the lock screen, which without lock settings asks for the recovery code.
  return step === 'lockSetup' && isRestore ? 'notificationSetup' : step;
}
