import { Children, type ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { fontFamilies, type FontWeight } from '@/theme';

const HANGUL_RUN = /([ᄀ-ᇿ㄰-㆏가-힣]+(?: [ᄀ-ᇿ㄰-㆏가-힣]+)*)/;

export function textFont(weight: FontWeight): TextStyle {
  return { fontFamily: fontFamilies[weight].latin };
}

/** An input has one family, and Pretendard has both scripts. */
export const inputFont: TextStyle = { fontFamily: fontFamilies.regular.hangul };

/** A phone takes no list of families, so each run of Hangul names its own. */
export function typeset(children: ReactNode, weight: FontWeight): ReactNode {
  const style = { fontFamily: fontFamilies[weight].hangul };
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? child.split(HANGUL_RUN).map((run, index) =>
          index % 2 === 1 ? (
            <Text key={index} style={style}>
              {run}
            </Text>
          ) : (
            run
          ),
        )
      : child,
  );
}
