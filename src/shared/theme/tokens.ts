export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#DDE7F0',
  surface: '#F6F9FC',
  surfaceInset: '#EAF0F6',
  sheet: '#F6F9FC',
  separator: 'rgba(44,62,88,0.16)',
  outline: 'rgba(44,62,88,0.30)',
  text: '#102030',
  supportingText: '#203A55',
  captionText: '#4C5C73',
  accent: '#4C3FCB',
  accentSurface: '#E9E6FF',
  onAccent: '#FFFFFF',
  success: '#087049',
  successSurface: '#DDF7E8',
  warning: '#8F4A00',
  warningSurface: '#FFF3D6',
  danger: '#B42318',
  dangerSurface: '#FDE6E3',
  selectedSegment: '#F6F9FC',
  scrim: 'rgba(16,32,56,0.42)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#000000',
  surface: '#1B1D21',
  surfaceInset: '#26292F',
  sheet: '#14161B',
  separator: 'rgba(255,255,255,0.12)',
  outline: 'rgba(255,255,255,0.24)',
  text: '#F3F4F8',
  supportingText: '#D0D5DF',
  captionText: '#ACAFB5',
  accent: '#C7BFFF',
  accentSurface: '#29264A',
  onAccent: '#000000',
  success: '#34C759',
  successSurface: '#12291A',
  warning: '#F7D27E',
  warningSurface: '#2E2510',
  danger: '#FF7B72',
  dangerSurface: '#361715',
  selectedSegment: '#53565F',
  scrim: 'rgba(0,0,0,0.62)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'captionText', background: 'surfaceInset' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { tile: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZE = { control: 54, touchTarget: 48, iconTile: 40, maxContentWidth: 600 } as const;

export const OPACITY = { pressed: 0.72, disabled: 0.4 } as const;
