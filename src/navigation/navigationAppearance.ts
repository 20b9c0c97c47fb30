import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { Palette } from '../theme/palettes';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The back button's history menu bypasses `usePreventRemove`.
  headerBackButtonMenuEnabled: false,
  headerTitleStyle: { fontWeight: '700' },
};

export function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.canvas,
      card: palette.canvas,
      text: palette.text,
      border: palette.border,
      notification: palette.tones.danger.foreground,
    },
  };
}
