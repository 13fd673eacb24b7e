import { countGraphemes } from 'unicode-segmenter/grapheme';

// Spelled out because Hermes builds differ in their support for Unicode property escapes.
const INVISIBLE =
  // eslint-disable-next-line no-misleading-character-class
  /[\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u3164\uFE00-\uFE0F\uFEFF\uFFA0]/g;

/** Undoes what keyboards, contact lists and spreadsheets add: wide forms and invisible marks. */
export function plainText(typed: string): string {
  // Marks go first: one inside a decomposed syllable would keep it from composing.
  return typed.replace(INVISIBLE, '').normalize('NFKC');
}

/** The digits of a number typed with spaces, dots or dashes; null if it holds anything else. */
export function typedDigits(typed: string): string | null {
  const digits = plainText(typed).replace(/[\s.\-\u2010-\u2015\u2212]/g, '');
  return /^\d+$/.test(digits) ? digits : null;
}

/** Length as a person counts it: a family emoji or a decomposed syllable is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}
