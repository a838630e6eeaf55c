// Every colour, space, radius and text style of the interface.

import { Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 22, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
/** Keeps lists and sheets readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 620;
/** Text in a bar cannot wrap or scroll, so it scales no further than this. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Each name is also the font's file name and PostScript name. */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  rounded: 'Nunito-ExtraBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const TEXT_VARIANTS = {
  largeTitle: { fontFamily: FONTS.rounded, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.rounded, fontSize: 22, lineHeight: 30 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  sectionTitle: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONTS.monospace, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

const dark = {
  background: '#05060A',
  sheet: '#0E1017',
  card: '#171923',
  chip: '#1B1D28',
  /** A control or inset on top of a card. */
  fill: '#272A39',
  border: '#2A2E3C',
  text: '#F4F5FA',
  textMuted: '#A0A5B8',
  textDisabled: '#808599',
  success: '#3DDC6B',
  warning: '#FFD23F',
  danger: '#FF7A70',
  /** Background of badges and destructive buttons, under `onDanger`. */
  dangerFill: '#D32F2A',
  onDanger: '#FFFFFF',
  /** Text on the buddy's accent colour. */
  onAccent: '#14110C',
  thumb: '#FFFFFF',
  track: '#4B5266',
  scrim: '#000000',
};

export type Palette = typeof dark;

const light: Palette = {
  ...dark,
  background: '#F2F2F7',
  sheet: '#F2F2F7',
  card: '#FFFFFF',
  chip: '#E4E5EC',
  fill: '#E4E5EC',
  border: '#DADBE3',
  text: '#14161E',
  textMuted: '#5A5F70',
  textDisabled: '#616677',
  success: '#14722F',
  warning: '#7D5A00',
  danger: '#BC221D',
  track: '#8D92A3',
};

export const PALETTES = { dark, light } as const;

export type ColorScheme = keyof typeof PALETTES;
