import type { NativeAppearance } from '../../src/services/interfaces/device';

export function createFakeOperatingSystem() {
  const operatingSystem = {
    appVersion: '1.0.0',
    languageTags: ['en-GB'],
    clipboardText: '',
    settingsOpenCount: 0,
    isSplashScreenVisible: true,
    isScreenPrivacyEnabled: false,
    appearance: null as NativeAppearance | null,

    getLanguageTags: (): string[] => operatingSystem.languageTags,
    openAppSettings: async () => {
      operatingSystem.settingsOpenCount += 1;
    },
    copyText: async (text: string) => {
      operatingSystem.clipboardText = text;
    },
    playHapticFeedback: async () => {},
    setAppearance: async (appearance: NativeAppearance) => {
      operatingSystem.appearance = appearance;
    },
    hideSplashScreen: async () => {
      operatingSystem.isSplashScreenVisible = false;
    },
    enableScreenPrivacy: async () => {
      operatingSystem.isScreenPrivacyEnabled = true;
    },
  };
  return operatingSystem;
}
