import { createStore } from 'zustand/vanilla';

import { calculateBackoffDelayMs } from '../lib/async/calculateBackoffDelayMs';
import {
  findExtractionBlocker,
  type ExtractionConditions,
  type QueuedScanStatus,
  type TransientFailureReason,
} from '../lib/documents/extractionQueue';
import { getScanKey, type VaultDocument } from '../lib/documents/vaultDocument';
import { getCachedEntitlement } from '../lib/subscription/getCachedEntitlement';
import type { Unsubscribe } from '../services/interfaces/device';
import type { VaultStores } from './createVaultStores';
import { extractScan } from './documents/extractScan';
import type { VaultContext } from './VaultContext';

interface AttemptState {
  isRequestedByUser: boolean;
  failureCount: number;
  /** The last failure, until the next attempt is due. */
  failureReason: TransientFailureReason | null;
}

/** The queue is the documents whose `extractionState` is `queued`, so it survives a restart. */
export interface ExtractionQueueState {
  conditions: ExtractionConditions;
  /** Keyed by the scan's image ids, so that a replaced scan starts again. */
  attempts: Partial<Record<string, AttemptState>>;
  getScanStatus: (queuedDocument: VaultDocument) => QueuedScanStatus;
  /** Overrides the data saver and the backoff delay for one scan. */
  forceExtraction: (queuedDocument: VaultDocument) => void;
  startExtractionQueue: () => Unsubscribe;
}

// Each attempt uploads the pages again, possibly over a metered link.
const MAX_AUTOMATIC_RETRY_COUNT = 5;
const FIRST_ATTEMPT: AttemptState = {
  isRequestedByUser: false,
  failureCount: 0,
  failureReason: null,
};

export function createExtractionStore(
  { services, appStores: { environment, preferences }, vaultSession }: VaultContext,
  stores: Pick<VaultStores, 'records' | 'images' | 'account' | 'consent'>,
) {
  const { records, account, consent } = stores;

  function readConditions(): ExtractionConditions {
    const currentTime = services.clock.getCurrentTime();
    const entitlement = getCachedEntitlement(account.getState().account, currentTime);
    return {
      arePaidFeaturesLocked: entitlement?.status === 'expired',
      hasConsent: consent.getState().aiConsent === 'granted',
      isOnline: environment.getState().isOnline,
      isDataSaverEnabled: preferences.getState().preferences.isDataSaverEnabled,
    };
  }

  return createStore<ExtractionQueueState>((set, get) => {
    const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
    let abortSignal: AbortSignal | null = null;
    let isExtracting = false;

    function getAttempt(document: VaultDocument): AttemptState {
      return get().attempts[getScanKey(document)] ?? FIRST_ATTEMPT;
    }

    function updateAttempt(document: VaultDocument, changes: Partial<AttemptState>) {
      const attempt = { ...getAttempt(document), ...changes };
      set({ attempts: { ...get().attempts, [getScanKey(document)]: attempt } });
    }

    function recordFailure(document: VaultDocument, failureReason: TransientFailureReason) {
      const failureCount = getAttempt(document).failureCount + 1;
      updateAttempt(document, { failureCount, failureReason });
      clearTimeout(retryTimers.get(document.id));
      if (failureCount > MAX_AUTOMATIC_RETRY_COUNT) return;
      const delayMs = calculateBackoffDelayMs(failureCount, services.random);
      retryTimers.set(
        document.id,
        setTimeout(() => retryScan(document, {}), delayMs),
      );
    }

    function retryScan(document: VaultDocument, changes: Partial<AttemptState>) {
      updateAttempt(document, { ...changes, failureReason: null });
      void processQueue();
    }

    /** A refreshed account proves that the user is signed in again. */
    function clearSignInFailures() {
      const entries = Object.entries(get().attempts).filter(
        ([, attempt]) => attempt?.failureReason !== 'notSignedIn',
      );
      set({ attempts: Object.fromEntries(entries) });
    }

    async function processQueue(): Promise<void> {
      set({ conditions: readConditions() });
      const signal = abortSignal;
      if (isExtracting || !signal || signal.aborted) return;
      const document = records
        .getState()
        .documents.filter(({ extractionState }) => extractionState === 'queued')
        .find((queuedDocument) => get().getScanStatus(queuedDocument) === 'inProgress');
      if (!document) return;

      isExtracting = true;
      const failureReason = await extractScan(services, stores, document, signal);
      isExtracting = false;
      if (failureReason && !signal.aborted) recordFailure(document, failureReason);
      return processQueue();
    }

    return {
      conditions: readConditions(),
      attempts: {},

      getScanStatus: (document) => {
        const { isRequestedByUser, failureReason } = getAttempt(document);
        const isQueuedByOtherDevice = document.deviceId !== vaultSession.deviceId;
        const origin = { isRequestedByUser, isQueuedByOtherDevice };
        return findExtractionBlocker(get().conditions, origin) ?? failureReason ?? 'inProgress';
      },

      forceExtraction: (document) => retryScan(document, { isRequestedByUser: true }),

      startExtractionQueue: () => {
        const abortController = new AbortController();
        abortSignal = abortController.signal;
        const unsubscribeFunctions = [
          environment.subscribe(({ isOnline }, previousState) => {
            if (isOnline && !previousState.isOnline) set({ attempts: {} });
          }),
          account.subscribe(clearSignInFailures),
          ...[environment, preferences, records, account, consent].map((store) =>
            store.subscribe(() => void processQueue()),
          ),
        ];
        void processQueue();
        return () => {
          abortController.abort();
          unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
          retryTimers.forEach((timer) => clearTimeout(timer));
        };
      },
    };
  });
}
