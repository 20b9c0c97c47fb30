import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../services/interfaces/device';
import { createAccountStore, type AccountState } from './accountStore';
import { createAlertStore, type AlertState } from './alertStore';
import { createBillingStore, type BillingState } from './billingStore';
import { createChatStore, type ChatState } from './chatStore';
import { createConsentStore, type ConsentState } from './consentStore';
import { createExtractionStore, type ExtractionQueueState } from './extractionStore';
import { createImageStore, type ImageState } from './imageStore';
import { createPushStore, type PushState } from './pushStore';
import { createRecordStore, type RecordState } from './recordStore';
import { createScanDraftStore, type ScanDraftState } from './scanDraftStore';
import { createSyncStore, type SyncState } from './syncStore';
import type { VaultContext } from './VaultContext';

export interface VaultStates {
  records: RecordState;
  images: ImageState;
  scanDrafts: ScanDraftState;
  account: AccountState;
  consent: ConsentState;
  sync: SyncState;
  extraction: ExtractionQueueState;
  alerts: AlertState;
  chat: ChatState;
  billing: BillingState;
  push: PushState;
}

/** The stores that exist while a vault is open. */
export type VaultStores = { [Name in keyof VaultStates]: StoreApi<VaultStates[Name]> };

export function createVaultStores(context: VaultContext): VaultStores {
  const records = createRecordStore(context);
  const images = createImageStore(context, { records });
  const scanDrafts = createScanDraftStore(context, { images });
  const account = createAccountStore(context);
  const consent = createConsentStore(context);
  const sync = createSyncStore(context, { records, images, account });
  const extraction = createExtractionStore(context, { records, images, account, consent });
  const alerts = createAlertStore(context);
  const chat = createChatStore(context, { records, consent });
  const billing = createBillingStore(context, { account });
  const push = createPushStore(context, { sync });
  return {
    records,
    images,
    scanDrafts,
    account,
    consent,
    sync,
    extraction,
    alerts,
    chat,
    billing,
    push,
  };
}

/** Reads the local data that Home needs. It makes no network request. */
export async function loadVaultStores(stores: VaultStores): Promise<void> {
  await Promise.all([
    stores.records.getState().loadRecords(),
    stores.scanDrafts.getState().loadDrafts(),
    stores.account.getState().loadAccount(),
    stores.consent.getState().loadConsent(),
    stores.sync.getState().loadSyncState(),
  ]);
}

export function startBackgroundTasks(stores: VaultStores): Unsubscribe {
  const stopAutomaticSync = stores.sync.getState().startAutomaticSync();
  const stopExtractionQueue = stores.extraction.getState().startExtractionQueue();
  const stopPurchaseReconciliation = stores.billing.getState().startPurchaseReconciliation();
  const stopPushMessaging = stores.push.getState().startPushMessaging();
  return () => {
    stopAutomaticSync();
    stopExtractionQueue();
    stopPurchaseReconciliation();
    stopPushMessaging();
    stores.chat.getState().stopReply();
  };
}
