import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { fontFamilies, type FontWeight } from '@/theme';

export function textFont(weight: FontWeight): TextStyle {
  const { latin, hangul } = fontFamilies[weight];
  // Korean lines break between words, as they do on a phone.
  return {
    fontFamily: `${latin}, ${hangul}, sans-serif`,
    wordBreak: 'keep-all',
    overflowWrap: 'anywhere',
  } as TextStyle;
}

/** The field's own border shows focus. */
export const inputFont: TextStyle = {
  ...textFont('regular'),
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/** A browser picks the family for each character by itself. */
export function typeset(children: ReactNode): ReactNode {
  return children;
}
