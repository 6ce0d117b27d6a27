import type { TextStyle } from 'react-native';

import type { RecordingSpeed } from '@/domain/speeds';

const LIGHT_PALETTE = {
  background: '#FFFFFF',
  sheet: '#FFFFFF',
  surface: '#F2F2F7',
  surfacePressed: '#E5E5EA',
  text: '#000000',
  secondaryText: '#6C6C70',
  hairline: '#C6C6C8',
  accent: '#FF383C',
  /** Has a contrast of 4.5:1 under white text. */
  accentFill: '#E0242B',
  /** Has a contrast of 4.5:1 on `background` and `surface`. */
  accentText: '#D0161D',
  warning: '#FF8D28',
  success: '#248A3D',
  white: '#FFFFFF',
  black: '#000000',
  /** Behind icons over video. Gives a white icon a contrast of 3:1 over a white picture. */
  videoControl: 'rgba(0, 0, 0, 0.45)',
  /** Behind text over video, and behind dialogs. */
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...LIGHT_PALETTE,
    background: '#000000',
    sheet: '#1C1C1E',
    surface: '#2C2C2E',
    surfacePressed: '#3A3A3C',
    text: '#FFFFFF',
    secondaryText: '#AEAEB2',
    hairline: '#48484A',
    accent: '#FF4245',
    accentText: '#FF7375',
    warning: '#FF9230',
    success: '#30D158',
  },
};

/** For the static styles of screens that are always dark. */
export const DARK_PALETTE = PALETTES.dark;

export const SPEED_COLORS: Record<RecordingSpeed, string> = {
  slow: '#3CD3FE',
  medium: DARK_PALETTE.accent,
  fast: '#FFD600',
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const;
export const RADII = { thumbnail: 8, button: 14, card: 16, sheet: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.35;
export const PRESSED_OPACITY = 0.65;
export const VIDEO_ASPECT_RATIO = 9 / 16;

export const TEXT_STYLES = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  detail: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 13 },
} satisfies Record<string, TextStyle>;
