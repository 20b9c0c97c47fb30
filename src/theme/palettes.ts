import type { ThemePreference } from '../lib/preferences/preferences';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

interface ToneColors {
  foreground: string;
  background: string;
  border: string;
}

export interface Palette {
  colorScheme: 'light' | 'dark';
  canvas: string;
  surface: string;
  border: string;
  text: string;
  muted: string;
  primary: string;
  /** Text and icons on a `primary` or `tones.danger.foreground` fill. */
  onPrimary: string;
  scrim: string;
  /** Drawn over a scan's thumbnail to reduce the brightness of white paper. */
  thumbnailTint: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<Exclude<ThemePreference, 'system'>, Palette> = {
  light: {
    colorScheme: 'light',
    canvas: '#f5f7fb',
    surface: '#ffffff',
    border: '#d9e2ec',
    text: '#102a43',
    muted: '#486581',
    primary: '#0073ad',
    onPrimary: '#ffffff',
    scrim: '#0b162299',
    thumbnailTint: '#00000000',
    tones: {
      neutral: { foreground: '#3e5a75', background: '#e7edf5', border: '#c3d0de' },
      primary: { foreground: '#00679b', background: '#e1f0f9', border: '#a9d3ea' },
      success: { foreground: '#0b7042', background: '#e4f5ec', border: '#a3d6ba' },
      warning: { foreground: '#8a4600', background: '#fff3e2', border: '#efc68a' },
      danger: { foreground: '#b3191f', background: '#fde9e9', border: '#f0b0b0' },
    },
  },
  dark: {
    colorScheme: 'dark',
    canvas: '#0b1622',
    surface: '#152536',
    border: '#2d3f52',
    text: '#f0f4f8',
    muted: '#bcccdc',
    primary: '#4dabf7',
    onPrimary: '#0b1622',
    scrim: '#000000b3',
    thumbnailTint: '#0b162226',
    tones: {
      neutral: { foreground: '#bcccdc', background: '#1f3246', border: '#3d5268' },
      primary: { foreground: '#63b6f8', background: '#16344f', border: '#2a5a82' },
      success: { foreground: '#8ce0b0', background: '#12352a', border: '#2a6148' },
      warning: { foreground: '#ffd699', background: '#3d2e14', border: '#6e5422' },
      danger: { foreground: '#ffa3a3', background: '#401818', border: '#762f2f' },
    },
  },
  // Red on black preserves dark adaptation on the bridge. Words, not hues, distinguish the tones.
  nightWatch: {
    colorScheme: 'dark',
    canvas: '#000000',
    surface: '#140404',
    border: '#451212',
    text: '#ff6b5e',
    muted: '#e5564a',
    primary: '#ff5347',
    onPrimary: '#000000',
    scrim: '#000000cc',
    thumbnailTint: '#400000d9',
    tones: {
      neutral: { foreground: '#e5564a', background: '#1c0606', border: '#451212' },
      primary: { foreground: '#ff5347', background: '#280808', border: '#5e1717' },
      success: { foreground: '#e5564a', background: '#140404', border: '#451212' },
      warning: { foreground: '#ff7f66', background: '#300c06', border: '#8a2a1a' },
      danger: { foreground: '#ff9187', background: '#520c0c', border: '#d13a30' },
    },
  },
};
