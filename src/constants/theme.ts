const LIGHT_COLORS = {
  background: '#F5F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E2',
  border: '#DDD9D0',
  textPrimary: '#12222F',
  textSecondary: '#55636F',
  accent: '#0B5FA5',
  onAccent: '#FFFFFF',
  accentMuted: '#E2EEF9',
  successText: '#1B7A4B',
  warningText: '#9A5B00',
  warningMuted: '#FCF0D9',
  dangerText: '#BE2F26',
  dangerMuted: '#FBE7E4',
  diagramBackground: '#10293F',
  diagramText: '#FFFFFF',
  diagramTextSecondary: '#A9C3D9',
  toastBackground: '#12222F',
  toastText: '#EDF2F6',
  toastAction: '#8CC8F8',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: '#0B141C',
  surface: '#15222D',
  surfaceMuted: '#1E2E3B',
  border: '#2A3C4B',
  textPrimary: '#EDF2F6',
  textSecondary: '#9DAEBC',
  accent: '#6CB8F5',
  onAccent: '#06192A',
  accentMuted: '#15334D',
  successText: '#5FD39A',
  warningText: '#F5BD5A',
  warningMuted: '#382B12',
  dangerText: '#FF8F85',
  dangerMuted: '#3D1B19',
  diagramBackground: '#12314C',
  diagramText: '#FFFFFF',
  diagramTextSecondary: '#A9C3D9',
  toastBackground: '#EDF2F6',
  toastText: '#12222F',
  toastAction: '#0B5FA5',
};

export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const GAUGE_COLORS = { good: '#2E9E66', nearLimit: '#F0A62B', overflowing: '#DE4438' };

export const DIAGRAM_COLORS = {
  gutter: '#5CC0FF',
  highPoint: '#F2A765',
  downspout: '#DCE8F2',
  guide: '#A9C3D9',
  grid: 'rgba(169, 195, 217, 0.08)',
  divider: 'rgba(169, 195, 217, 0.2)',
};

export const FINISH_SWATCH_COLORS = {
  aluminum: ['#FBFCFD', '#BCC4CC'],
  copper: ['#EDA873', '#9F5223'],
  vinyl: ['#FFFEF8', '#E9E2CE'],
  galvalume: ['#C3CCD3', '#707E89'],
} as const;

export const SCRIM_COLOR = 'rgba(5, 12, 18, 0.6)';
export const RAISED_SHADOW = '0 4px 14px rgba(11, 20, 28, 0.1)';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Android's 48 dp, which also covers iOS's 44 pt. */
export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 54;
export const ANIMATION_DURATION_MS = 200;
export const UNDO_DURATION_MS = 5000;

export const FONTS = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  display: 'BarlowSemiCondensed_700Bold',
} as const;

/** Text that is already large, or sits in pinned bars, scales less so that content keeps its room. */
export const MAX_FONT_SCALE = { text: 2, display: 1.6, pinned: 1.25 } as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.display, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 27 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
