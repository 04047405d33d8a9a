import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.colors.light;
export type Palette = Record<ColorName, string>;
export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const PALETTES: Record<'light' | 'dark', Palette> = tokens.colors;

export const TONE_COLORS = {
  neutral: 'foreground',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} as const satisfies Record<Tone, ColorName>;

export const TONE_SURFACE_CLASSES: Record<Tone, string> = {
  neutral: 'bg-surface-muted',
  success: 'bg-success-surface',
  warning: 'bg-warning-surface',
  danger: 'bg-danger-surface',
};
