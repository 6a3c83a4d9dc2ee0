export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#F5F5FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEFF6',
  /** The selected segment of a control on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4E5EE',
  text: '#16172B',
  textSecondary: '#62657C',
  primary: '#5252CC',
  primaryTint: '#E9E9FC',
  onPrimary: '#FFFFFF',
  success: '#15733A',
  successTint: '#DCFCE7',
  warning: '#9A4A07',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  flame: '#F59E0B',
  scrim: 'rgba(15, 16, 32, 0.5)',
  /** Content on the hero gradient, which is the same in both schemes. */
  onHero: '#FFFFFF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0F1020',
  surface: '#1A1B2E',
  surfaceMuted: '#25263D',
  surfaceRaised: '#3B3D63',
  border: '#303252',
  text: '#ECECF6',
  textSecondary: '#9EA0BC',
  primary: '#9C9AFF',
  primaryTint: '#2B2B55',
  onPrimary: '#0F1020',
  success: '#4ADE80',
  successTint: '#153322',
  warning: '#FBBF24',
  warningTint: '#3A2D10',
  danger: '#F87171',
  dangerTint: '#3D1719',
  flame: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.65)',
  onHero: '#FFFFFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Each tone pairs a content color with the tint behind it. */
export const TONES = {
  neutral: { content: 'textSecondary', tint: 'surfaceMuted' },
  primary: { content: 'primary', tint: 'primaryTint' },
  success: { content: 'success', tint: 'successTint' },
  warning: { content: 'warning', tint: 'warningTint' },
  danger: { content: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { content: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

export const HERO_COLORS = {
  gradient: ['#5252CC', '#7C45E8'],
  track: 'rgba(255, 255, 255, 0.24)',
  inset: 'rgba(15, 16, 32, 0.26)',
  shadow: '0 10px 24px rgba(82, 82, 204, 0.28)',
} as const;

/** The session is always dark: these go with the dark palette. */
export const SESSION_COLORS = {
  gradient: ['#1B1C3A', '#0B0C1A'],
  surface: 'rgba(255, 255, 255, 0.06)',
  border: 'rgba(255, 255, 255, 0.12)',
} as const;

/** The color stream by channel value: the Okabe-Ito hues and white, each with its content color. */
export const STIMULUS_COLORS = [
  { fill: '#E69F00', content: '#0F1020' },
  { fill: '#56B4E9', content: '#0F1020' },
  { fill: '#009E73', content: '#0F1020' },
  { fill: '#F0E442', content: '#0F1020' },
  { fill: '#0072B2', content: '#FFFFFF' },
  { fill: '#D55E00', content: '#0F1020' },
  { fill: '#CC79A7', content: '#0F1020' },
  { fill: '#FFFFFF', content: '#0F1020' },
] as const;
