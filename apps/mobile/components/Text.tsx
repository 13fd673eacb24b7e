import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typeScale, type ColorName, type TextVariant } from '@/theme';
import { textFont, typeset } from './typeset';

/** Type that is large already grows less with the phone's text size, so that words stay whole. */
const MAX_GROWTH: Partial<Record<TextVariant, number>> = { giant: 1.1, figure: 1.3, heading: 1.6 };

/** A long amount shrinks to stay on one line. A browser cannot do that, and would cut it short. */
const ONE_LINE = Platform.select({ native: { numberOfLines: 1, adjustsFontSizeToFit: true } });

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
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      {...((variant === 'giant' || variant === 'figure') && ONE_LINE)}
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
