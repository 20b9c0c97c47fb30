import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 12, card: 16, sheet: 20, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** On a tablet, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const TYPOGRAPHY = {
  figure: { fontSize: 36, fontWeight: '800', fontVariant: ['tabular-nums'] },
  smallFigure: { fontSize: 24, fontWeight: '800', fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, fontWeight: '700' },
  smallTitle: { fontSize: 24, fontWeight: '700' },
  section: { fontSize: 18, fontWeight: '700' },
  button: { fontSize: 16, fontWeight: '600' },
  input: { fontSize: 16, fontWeight: '400' },
  bodyStrong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
  badge: { fontSize: 12, fontWeight: '700' },
  overline: { fontSize: 12, fontWeight: '700', textTransform: 'uppercase' },
  tab: { fontSize: 11, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_BODY_FONT_SIZE = 32;
const MAX_TITLE_FONT_SCALE = 1.4;

/** Body text scales to at least 200%. Headings scale less, and none exceeds the screen title. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(MAX_TITLE_FONT_SCALE, MAX_BODY_FONT_SIZE / fontSize);
}
