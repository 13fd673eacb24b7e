import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typeScale, type ColorName, type TextVariant } from '@/theme';
import { textFont, typeset } from './typeset';

/** Large type grows less with the phone's text size, so that an amount stays on one line. */
const LARGEST_GROWN_SIZE = 48;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading for screen readers. Level 1 is the screen's title. */
  heading?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { weight, ...size } = typeScale[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={LARGEST_GROWN_SIZE / size.fontSize}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        size,
        textFont(weight),
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    >
      {typeset(children, weight)}
    </NativeText>
  );
}
