import { createStore } from 'zustand/vanilla';

import type { SecretType } from '../lib/session/getAttemptDelayMs';
import { isCorrectPin, isLockRequired, type LockSettings } from '../lib/session/lockSettings';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/interfaces/device';
import { createAttemptLimiter } from '../services/session/createAttemptLimiter';
import { getAccountEntries } from '../services/session/sessionEntries';
import type { AppStores } from './createAppStores';

export interface LockState {
  isLocked: boolean;
  /** Increases each time the lock engages, including when it is already engaged. */
  lockCount: number;
  /** With `null`, only the recovery code unlocks. */
  lockSettings: LockSettings | null;
  loadLockSettings: () => Promise<void>;
  saveLockSettings: (lockSettings: LockSettings) => Promise<void>;
  verifyPin: (pin: string) => Promise<boolean>;
  /** Compares with the code in the secure store, so it needs no network and no key derivation. */
  verifyRecoveryCode: (recoveryCode: string) => Promise<boolean>;
  getRemainingDelayMs: (secretType: SecretType) => Promise<number>;
  lockVault: () => void;
  unlockVault: () => void;
  startAutomaticLock: () => Unsubscribe;
}

export function createLockStore(
  services: AppServices,
  { session, environment }: Pick<AppStores, 'session' | 'environment'>,
) {
  const getUid = () => session.getState().requireSession().uid;
  const getLimiter = (secretType: SecretType) =>
    createAttemptLimiter(services, getUid(), secretType);

  return createStore<LockState>((set, get) => ({
    isLocked: true,
    lockCount: 0,
    lockSettings: null,

    loadLockSettings: async () => {
      if (!session.getState().session) return;
      set({ lockSettings: await getAccountEntries(services, getUid()).lock.readValue() });
    },

    saveLockSettings: async (lockSettings) => {
      const entries = getAccountEntries(services, getUid());
      await entries.lock.writeValue(lockSettings);
      await entries.pinAttempts.removeValue();
      set({ lockSettings });
    },

    verifyPin: (pin) =>
      getLimiter('pin').runAttempt(async () => {
        const { lockSettings } = get();
        return lockSettings?.method === 'pin' && isCorrectPin(pin, lockSettings);
      }),

    verifyRecoveryCode: (recoveryCode) =>
      getLimiter('recoveryCode').runAttempt(
        async () => recoveryCode === (await session.getState().readRecoveryCode()),
      ),

    getRemainingDelayMs: (secretType) => getLimiter(secretType).getRemainingDelayMs(),

    lockVault: () => set({ isLocked: true, lockCount: get().lockCount + 1 }),

    unlockVault: () => set({ isLocked: false }),

    startAutomaticLock: () => {
      let backgroundStartMs: number | null = null;
      return environment.subscribe(({ lifecycleState }) => {
        const currentTimeMs = services.clock.getCurrentTime().getTime();
        if (lifecycleState === 'background') {
          backgroundStartMs ??= currentTimeMs;
        } else if (backgroundStartMs !== null) {
          if (isLockRequired(currentTimeMs - backgroundStartMs)) get().lockVault();
          backgroundStartMs = null;
        }
      });
    },
  }));
}
