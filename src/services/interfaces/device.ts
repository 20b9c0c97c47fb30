export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  getCurrentTime: () => Date;
}

export interface Logger {
  /** Records an unexpected failure. `message` must not contain vault content. */
  logError: (message: string, error: unknown) => void;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe: (listener: (lifecycleState: LifecycleState) => void) => Unsubscribe;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface NativeAppearance {
  /** `null` follows the system setting. */
  colorScheme: 'light' | 'dark' | null;
  backgroundColor: string;
}

export interface OperatingSystem {
  appVersion: string;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
  openAppSettings: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
  playHapticFeedback: (outcome: 'success' | 'error') => Promise<void>;
  /** Applies a theme to native dialogs, pickers, the keyboard and the root view. */
  setAppearance: (appearance: NativeAppearance) => Promise<void>;
  hideSplashScreen: () => Promise<void>;
  /** Hides the app's content in the app switcher. */
  enableScreenPrivacy: () => Promise<void>;
}
