import type { Callables } from '../../lib/callables/callables';

export interface Authentication {
  /** Resolves to the user's uid. The session persists across restarts. */
  signInWithToken: (customToken: string) => Promise<string>;
  /** Resolves to `null` when no user is signed in. */
  getIdToken: (options?: { forceRefresh: boolean }) => Promise<string | null>;
  signOut: () => Promise<void>;
}

export interface CloudFunctions {
  /** Rejects with `CallableError`. Every call has a timeout. */
  callFunction: <Name extends keyof Callables>(
    name: Name,
    request: Callables[Name]['request'],
  ) => Promise<Callables[Name]['response']>;
  getFunctionUrl: (name: string) => string;
}
