import type { TextStyle, ViewStyle } from 'react-native';

/** `green`, `amber` and `red` are fills and carry no text: write with their `…Text` siblings. */
export const colors = {
  brand: '#315CFD',
  deep: '#1E3FBF',
  tint: '#E7ECFF',
  page: '#F1F3F6',
  card: '#FFFFFF',
  well: '#ECEFF5',
  border: '#DCE0EA',
  text: '#0B0E14',
  secondary: '#4A5163',
  faint: '#626B82',
  onBrand: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.18)',
  shade: 'rgba(11, 14, 20, 0.2)',
  scrim: 'rgba(11, 14, 20, 0.5)',
  green: '#0E9F62',
  greenTint: '#E7F8EF',
  greenText: '#08784A',
  amber: '#E08A00',
  amberTint: '#FFF3DC',
  amberText: '#7A4A00',
  red: '#E0383E',
  redTint: '#FCE8E8',
  redText: '#C4262C',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  info: { fill: 'brand', tint: 'tint', text: 'deep' },
  success: { fill: 'green', tint: 'greenTint', text: 'greenText' },
  warning: { fill: 'amber', tint: 'amberTint', text: 'amberText' },
  danger: { fill: 'red', tint: 'redTint', text: 'redText' },
  neutral: { fill: 'faint', tint: 'well', text: 'secondary' },
} as const satisfies Record<string, Record<'fill' | 'tint' | 'text', ColorName>>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32, huge: 40 } as const;

export const radius = { small: 12, row: 16, card: 20, sheet: 24, round: 999 } as const;

export const sizes = { touch: 48, button: 54, key: 72 } as const;

/** Manrope has no Hangul, so each weight is two families. */
export const fontFamilies = {
  regular: { latin: 'Manrope-Regular', hangul: 'Pretendard-Regular' },
  semibold: { latin: 'Manrope-SemiBold', hangul: 'Pretendard-SemiBold' },
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  giant: { fontSize: 44, lineHeight: 56, weight: 'semibold' },
  figure: { fontSize: 35, lineHeight: 46, weight: 'semibold' },
  heading: { fontSize: 24, lineHeight: 33, weight: 'semibold' },
  title: { fontSize: 17, lineHeight: 24, weight: 'semibold' },
  label: { fontSize: 15, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  tag: { fontSize: 13, lineHeight: 19, weight: 'semibold' },
} as const satisfies Record<string, TextStyle & { weight: FontWeight }>;
export type TextVariant = keyof typeof typeScale;

/** Only the balance card and the raised tab button cast a shadow. */
export const raised: ViewStyle = { boxShadow: '0 6px 16px rgba(30, 63, 191, 0.28)' };

export const pressedLook: ViewStyle = { opacity: 0.6 };

/** On a tablet or in a browser, the app keeps to a phone's width. */
export const column: ViewStyle = { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' };
