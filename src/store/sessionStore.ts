import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProgressListener } from '../lib/async/ProgressListener';
import type { VaultKey } from '../lib/crypto/VaultKey';
import { UserFacingError } from '../lib/localization/UserFacingError';
import type { VaultSession } from '../lib/records/VaultSession';
import { getLaunchStep, requiresDataKey, type Session } from '../lib/session/Session';
import type { AppServices } from '../services/AppServices';
import {
  closeLocalAccount,
  deleteLocalData,
  loadVaultSession,
  removeStaleSecrets,
} from '../services/session/localAccount';
import { getAccountEntries, getSessionEntry } from '../services/session/sessionEntries';
import {
  findVaultKey,
  generateSecrets,
  prepareVaultKey,
  publishVaultKey,
  restoreSecrets,
} from '../services/session/vaultKeySetup';
import { createInitialProfile } from './account/createInitialProfile';
import type { PreferencesState } from './preferencesStore';

export interface SessionState {
  /** `null` when no account is signed in on this phone. */
  session: Session | null;
  /** Present from the `lockSetup` step until sign-out. */
  vaultSession: VaultSession | null;
  requireSession: () => Session;
  /** Reads local storage only: neither the network nor Firebase Authentication is awaited. */
  loadSession: () => Promise<void>;
  startSession: (uid: string, email: string) => Promise<void>;
  /** Rejects, and signs out of Firebase Authentication, unless `uid` is the session's. */
  verifyRenewedSignIn: (uid: string) => Promise<void>;
  lookUpVaultKey: () => Promise<void>;
  prepareVaultKey: (onProgress: ProgressListener) => Promise<VaultKey>;
  publishVaultKey: (vaultKey: VaultKey) => Promise<void>;
  /** Resolves to `false` for a wrong `recoveryCode`, and during the delay after five of them. */
  restoreVault: (recoveryCode: string, onProgress: ProgressListener) => Promise<boolean>;
  completeLockSetup: () => Promise<void>;
  completeNotificationSetup: () => Promise<void>;
  completeRecordDownload: () => Promise<void>;
  readRecoveryCode: () => Promise<string>;
  /** Unmounts the vault, then removes its keys and alerts. The ciphertext remains. */
  signOut: () => Promise<void>;
  /** Like `signOut`, and also deletes the account's records and files from this phone. */
  eraseLocalAccount: () => Promise<void>;
  /** The shell calls this after the vault has unmounted and its background tasks have stopped. */
  completeSignOut: () => Promise<void>;
}

export function createSessionStore(
  services: AppServices,
  { preferences }: { preferences: StoreApi<PreferencesState> },
) {
  const sessionEntry = getSessionEntry(services);

  return createStore<SessionState>((set, get) => {
    const getUid = () => get().requireSession().uid;

    async function activateSession(session: Session | null) {
      const hasDataKey = session !== null && requiresDataKey(session.step);
      set({ session, vaultSession: hasDataKey ? await loadVaultSession(services, session) : null });
    }

    async function saveSession(session: Session | null) {
      await (session ? sessionEntry.writeValue(session) : sessionEntry.removeValue());
      await activateSession(session);
    }

    function updateSession(changes: Partial<Session>) {
      return saveSession({ ...get().requireSession(), ...changes });
    }

    return {
      session: null,
      vaultSession: null,

      requireSession: () => {
        const { session } = get();
        if (!session) throw new Error('session is null; expected a signed-in account');
        return session;
      },

      loadSession: async () => {
        const session = await sessionEntry.readValue();
        if (!session) return;
        const secrets = await getAccountEntries(services, session.uid).secrets.readValue();
        await activateSession({ ...session, step: getLaunchStep(session, secrets !== null) });
      },

      startSession: async (uid, email) => {
        await removeStaleSecrets(services, uid);
        await saveSession({
          uid,
          email,
          step: 'keyLookup',
          isRestore: false,
          hasKeyConflict: false,
        });
      },

      verifyRenewedSignIn: async (uid) => {
        if (uid === getUid()) return;
        await services.authentication.signOut();
        throw new UserFacingError(
          `Signed in with uid ${uid}; expected ${getUid()}`,
          'signIn.errors.accountDeleted',
        );
      },

      lookUpVaultKey: async () => {
        const session = get().requireSession();
        const vaultKey = await findVaultKey(services, session.uid);
        // The user can sign out while the request is pending.
        if (get().session !== session) return;
        if (!vaultKey) await generateSecrets(services, session.uid);
        await updateSession({ step: vaultKey ? 'keyRestore' : 'keyCreation' });
      },

      prepareVaultKey: (onProgress) => prepareVaultKey(services, getUid(), onProgress),

      publishVaultKey: async (vaultKey) => {
        const isAccepted = await publishVaultKey(services, getUid(), vaultKey);
        await updateSession(
          isAccepted ? { step: 'lockSetup' } : { step: 'keyRestore', hasKeyConflict: true },
        );
      },

      restoreVault: async (recoveryCode, onProgress) => {
        const isRestored = await restoreSecrets(services, getUid(), recoveryCode, onProgress);
        if (isRestored) {
          await updateSession({ step: 'lockSetup', isRestore: true, hasKeyConflict: false });
        }
        return isRestored;
      },

      completeLockSetup: () => updateSession({ step: 'notificationSetup' }),

      completeNotificationSetup: async () => {
        const { isRestore } = get().requireSession();
        const { vaultSession } = get();
        const { language } = preferences.getState().preferences;
        if (vaultSession && !isRestore) {
          await createInitialProfile({ services, vaultSession }, language);
        }
        await updateSession({ step: isRestore ? 'recordDownload' : 'complete' });
      },

      completeRecordDownload: () => updateSession({ step: 'complete' }),

      readRecoveryCode: async () => {
        const secrets = await getAccountEntries(services, getUid()).secrets.requireValue();
        return secrets.recoveryCode;
      },

      signOut: () => updateSession({ step: 'signOut' }),

      eraseLocalAccount: () => updateSession({ step: 'erasure' }),

      completeSignOut: async () => {
        const { uid, step } = get().requireSession();
        await closeLocalAccount(services, uid);
        if (step === 'erasure') await deleteLocalData(services, uid);
        await saveSession(null);
      },
    };
  });
}
