export function createFakeOperatingSystem() {
  const operatingSystem = {
    appVersion: '1.0.0',
    languageTags: ['en-GB'],
    clipboardText: '',
    hapticOutcomes: [] as string[],
    settingsOpenCount: 0,
    isSplashScreenVisible: true,
    isScreenPrivacyEnabled: false,

    getLanguageTags: (): string[] => operatingSystem.languageTags,
    openAppSettings: async () => {
      operatingSystem.settingsOpenCount += 1;
    },
    copyText: async (text: string) => {
      operatingSystem.clipboardText = text;
    },
    playHapticFeedback: async (outcome: string) => {
      operatingSystem.hapticOutcomes.push(outcome);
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
