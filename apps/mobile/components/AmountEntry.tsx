import { MAX_AMOUNT_WON } from '@voucher/core';
import { numberToHangulMixed } from 'es-hangul';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/stores/language';
import { colors, radius, space } from '@/theme';
import { FieldNote } from './FieldNote';
import { Keypad } from './Keypad';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STEPS_WON = [10_000, 50_000, 100_000];
const MAN = 10_000;

interface AmountEntryProps {
  /** Whole won; 0 is empty. */
  value: number;
  onChange: (amountWon: number) => void;
  /** The question above the figure. */
  label?: string;
  hint?: string | null;
  error?: string | null;
  /** Between the figure and the keys, such as a breakdown. */
  children?: ReactNode;
}

export function AmountEntry({
  value,
  onChange,
  label,
  hint,
  error,
  children,
}: AmountEntryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isKorean = useLanguage() === 'ko';

  const change = (amountWon: number): void => {
    if (amountWon <= MAX_AMOUNT_WON) onChange(amountWon);
  };
  const append = (digits: string): void => change(Number(`${value}${digits}`));

  return (
    <View style={styles.entry}>
      <View style={styles.display}>
        <Text variant="label" color="secondary" center>
          {label ?? t('common.amount.label')}
        </Text>
        <Text variant="figure" color={value ? 'text' : 'faint'} center aria-live="polite">
          {format.won(value)}
        </Text>
        {isKorean && (
          // The line is always there, so that the keys do not move under a finger.
          <Text variant="label" color="deep" center>
            {value >= MAN ? `${numberToHangulMixed(value, { spacing: true })} 원` : '\u00A0'}
          </Text>
        )}
        <View style={styles.note}>
          <FieldNote error={error} hint={hint} center />
        </View>
      </View>
      {children}
      <View style={styles.chips}>
        {STEPS_WON.map((step) => (
          <Touchable
            key={step}
            accessibilityHint={t('common.amount.add', { amount: step })}
            onPress={() => change(value + step)}
            style={styles.chip}
          >
            <Text variant="label" color="deep">
              {isKorean ? `+${step / MAN}만` : `+${step.toLocaleString('en-US')}`}
            </Text>
          </Touchable>
        ))}
      </View>
      <Keypad
        onDigit={append}
        onErase={() => onChange(Math.floor(value / 10))}
        onClear={() => onChange(0)}
        extraKey={{ label: '00', onPress: () => append('00') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, gap: space.sm },
  display: { flexGrow: 1, justifyContent: 'center' },
  note: { minHeight: 26, justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
