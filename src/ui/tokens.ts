import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F4F4F7',
  surface: '#FFFFFF',
  fill: '#E9E9EF',
  textPrimary: '#121218',
  textSecondary: '#666674',
  /** Templates and empty states of glyphs; too faint for text that must be read. */
  placeholder: '#C9C9D4',
  /** The letter to trace on the canvas. */
  template: '#E6E6ED',
  accent: '#3A3AF4',
  onAccent: '#FFFFFF',
  accentSubtle: '#ECECFF',
  guide: '#7DB9E8',
  negative: '#C41E64',
  negativeSubtle: '#FCE8F0',
  success: '#0A7A50',
  warning: '#A05600',
  toolbar: '#17171F',
  onToolbar: '#F3F3F8',
  /** The specimen card keeps the brand color in both schemes. */
  brand: '#3A3AF4',
  onBrand: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: Colors = {
  background: '#0C0C11',
  surface: '#1A1A22',
  fill: '#282833',
  textPrimary: '#F3F3F8',
  textSecondary: '#9C9CAC',
  placeholder: '#42424F',
  template: '#363644',
  accent: '#8F92FF',
  onAccent: '#0C0C11',
  accentSubtle: '#23234A',
  guide: '#3F6F96',
  negative: '#FF7AB0',
  negativeSubtle: '#3A1A2A',
  success: '#45D19A',
  warning: '#FFB454',
  toolbar: '#282833',
  onToolbar: '#F3F3F8',
  brand: '#3A3AF4',
  onBrand: '#FFFFFF',
};

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  /** Numbers that change in place. */
  value: { fontSize: 15, lineHeight: 20, fontWeight: '600', fontVariant: ['tabular-nums'] },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const RADII = { cell: 12, card: 20, sheet: 28, full: 999 };
export const SCREEN_MARGIN = 16;
export const ICON_SIZE = 22;
export const MIN_TOUCH_SIZE = 44;
/** Forms and lists stop growing at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;
export const MAX_FONT_SCALE = 2;
/** The limit for text in bars of a fixed width, such as the tab bar. */
export const MAX_BAR_FONT_SCALE = 1.3;
export const ANIMATION_MS = 180;
export const FLOATING_SHADOW = '0 6px 20px rgba(12, 12, 17, 0.22)';
