import { PASSWORD_LENGTH } from '@voucher/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Keypad } from '@/components';
import { colors, radius, space } from '@/theme';
import { PadNote, type PadNoteProps } from './PadNote';

interface PasswordPadProps extends PadNoteProps {
  /** Runs at the last digit; the pad then forgets what was typed. */
  onComplete: (password: string) => void;
  extraKey?: ComponentProps<typeof Keypad>['extraKey'];
}

export function PasswordPad({ onComplete, extraKey, ...note }: PasswordPadProps): ReactElement {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const filled = note.busy ? PASSWORD_LENGTH : digits.length;

  function type(digit: string): void {
    const typed = digits + digit;
    const isComplete = typed.length === PASSWORD_LENGTH;
    setDigits(isComplete ? '' : typed);
    if (isComplete) onComplete(typed);
  }

  return (
    <View style={styles.pad} testID="password-pad">
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('authMethods.prompt.progress', { filled, length: PASSWORD_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PASSWORD_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < filled && styles.filled]} />
        ))}
      </View>
      <PadNote {...note} />
      <Keypad
        round
        disabled={note.busy}
        extraKey={extraKey}
        onDigit={type}
        onErase={() => setDigits(digits.slice(0, -1))}
        onClear={() => setDigits('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.xs },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingTop: space.xs },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  filled: { backgroundColor: colors.deep, borderColor: colors.deep },
});
