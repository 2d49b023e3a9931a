import type { TextStyle } from 'react-native';

export interface Palette {
  ground: string;
  surface: string;
  /** Wells and pressed rows. */
  sunken: string;
  /** The chosen option in a well. */
  raised: string;
  slab: string;
  text: string;
  quiet: string;
  rule: string;
  /** The edge of a control, which needs more contrast than a rule. */
  outline: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  good: string;
  goodWash: string;
  caution: string;
  cautionWash: string;
  danger: string;
  dangerWash: string;
  night: string;
  nightWash: string;
  scrim: string;
}

export const lightPalette: Palette = {
  ground: '#F2F3F4',
  surface: '#FFFFFF',
  sunken: '#E7EAEC',
  raised: '#FFFFFF',
  slab: '#1B2226',
  text: '#14191C',
  quiet: '#535E66',
  rule: '#DADFE2',
  outline: '#7F8A92',
  accent: '#B93E0A',
  onAccent: '#FFFFFF',
  accentWash: '#FDECE1',
  good: '#1B6E42',
  goodWash: '#E1F3E8',
  caution: '#815500',
  cautionWash: '#FCF1D6',
  danger: '#B4232C',
  dangerWash: '#FCE7E8',
  night: '#3B4C8C',
  nightWash: '#E4E8F6',
  scrim: 'rgba(10, 13, 15, 0.55)',
};

export const darkPalette: Palette = {
  ground: '#0E1113',
  surface: '#181C1F',
  sunken: '#262D31',
  raised: '#465158',
  slab: '#20262A',
  text: '#F1F3F4',
  quiet: '#A5AFB6',
  rule: '#2F373C',
  outline: '#76828A',
  accent: '#FF8C42',
  onAccent: '#1A0C02',
  accentWash: '#38220F',
  good: '#5FD394',
  goodWash: '#132E20',
  caution: '#F0BE55',
  cautionWash: '#33290F',
  danger: '#FF8C8C',
  dangerWash: '#3B1A1C',
  night: '#A9B8F2',
  nightWash: '#1C2340',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The answer slab is dark in both schemes. */
export const slabPalette: Palette = {
  ...darkPalette,
  surface: darkPalette.slab,
  sunken: '#30383D',
  rule: '#3A444A',
  nightWash: '#262F52',
};

export type Tone =
  'text' | 'quiet' | 'accent' | 'onAccent' | 'good' | 'caution' | 'danger' | 'night';

/** The tones that come with a background of their own. */
export type WashTone = Exclude<Tone, 'text' | 'onAccent'>;

export function washOf(colors: Palette, tone: WashTone): string {
  return tone === 'quiet' ? colors.sunken : colors[`${tone}Wash`];
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { small: 4, regular: 8, sheet: 16 } as const;

export const size = {
  target: 44,
  arrived: 96,
  /** Narrower phones get tighter layouts. */
  roomyFrom: 350,
  wideFrom: 900,
  page: 1232,
  narrowPage: 640,
  dialog: 460,
} as const;

/** PostScript names, which iOS, Android and the website all resolve without a weight. */
export const fonts = {
  regular: 'Barlow-Regular',
  strong: 'Barlow-SemiBold',
  display: 'BarlowSemiCondensed-Bold',
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.display, fontSize: 52, lineHeight: 58 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 35 },
  figure: { fontFamily: fonts.display, fontSize: 23, lineHeight: 28 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18, letterSpacing: 0.2 },
} as const satisfies Record<string, TextStyle>;
/** From this system text size up, layouts that are fitted to the usual size give way. */
export const LARGE_TEXT_SCALE = 1.2;

export type TextVariant = keyof typeof typeScale;
