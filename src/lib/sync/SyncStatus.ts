/**
 * The outcome of the last sync attempt; `idle` before the first. `signInLost` requires a new
 * sign-in. `vaultMismatch` means that the server holds another vault or none.
 */
export type SyncStatus = 'idle' | 'synced' | 'offline' | 'failed' | 'signInLost' | 'vaultMismatch';
