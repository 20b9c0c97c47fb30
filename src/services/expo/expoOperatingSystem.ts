import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import type { OperatingSystem } from '../interfaces/device';

const MAX_BLUR_INTENSITY = 1;
const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const expoOperatingSystem: OperatingSystem = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  openAppSettings: () => Linking.openSettings(),
  copyText: async (text) => {
    await setStringAsync(text);
  },
  playHapticFeedback: (outcome) => notificationAsync(FEEDBACK_TYPES[outcome]),
  setAppearance: async ({ colorScheme, backgroundColor }) => {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
    await setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: hideAsync,
  // On Android the library's only means is FLAG_SECURE, which blocks screenshots too. It ignores a
  // repeated key, but a re-created activity has a new window without the flag.
  enableScreenPrivacy: () =>
    Platform.OS === 'android'
      ? preventScreenCaptureAsync(randomUUID())
      : enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
};
