import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { tile: 8, control: 12, card: 16, pill: 999 } as const;
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const PRESSED_OPACITY = 0.7;
/** A phone is small below this. */
export const SMALL_PHONE_WIDTH = 360;
export const MAX_CONTENT_WIDTH = 640;

export const typography = {
  hero: { fontSize: 52, fontWeight: '700', letterSpacing: -1, fontVariant: ['tabular-nums'] },
  figure: { fontSize: 32, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 26, fontWeight: '700' },
  lead: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  strong: { fontSize: 15, fontWeight: '600' },
  small: { fontSize: 15 },
  caption: { fontSize: 13 },
  status: { fontSize: 13, fontWeight: '700' },
  tag: { fontSize: 12, fontWeight: '700' },
  section: { fontSize: 12, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
  value: { fontSize: 17, fontWeight: '600', fontVariant: ['tabular-nums'] },
  mono: { fontSize: 15, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} satisfies Record<string, TextStyle>;
