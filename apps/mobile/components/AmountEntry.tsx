import { MAX_AMOUNT_WON } from '@voucher/core';
import { numberToHangulMixed } from 'es-hangul';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLanguage } from '@/stores/language';
import { colors, radius, space } from '@/theme';
import { FieldNote } from './FieldNote';
import { Keypad } from './Keypad';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STEPS_WON = [10_000, 50_000, 100_000];
const MAN = 10_000;

interface AmountProps {
  /** Whole won; 0 is empty. */
  value: number;
  onChange: (amountWon: number) => void;
}

interface AmountEntryProps extends AmountProps {
  /** The question above the figure. */
  label: string;
  hint?: string | null;
  error?: string | null;
  /** Under the figure, such as a breakdown. */
  children?: ReactNode;
}

function raiseTo(amountWon: number, onChange: AmountProps['onChange']): void {
  if (amountWon <= MAX_AMOUNT_WON) onChange(amountWon);
}

/** 15만 원, but 15만 5,000원: the unit stands apart only after a word. */
function inKoreanUnits(amountWon: number): string {
  return `${numberToHangulMixed(amountWon, { spacing: true })}${amountWon % MAN ? '' : ' '}원`;
}

/** The figure and its chips. Its `AmountKeypad` goes in the screen's footer, where it cannot scroll away. */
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
  const isShort = useIsShortScreen();
  const readBack = isKorean && value >= MAN ? inKoreanUnits(value) : null;
  const replacesLabel = isShort && readBack;
  return (
    <View style={styles.entry}>
      <View style={styles.display}>
        <Text variant="label" color={replacesLabel ? 'deep' : 'secondary'} center>
          {replacesLabel ? readBack : label}
        </Text>
        <Text variant="figure" color={value ? 'text' : 'faint'} center aria-live="polite">
          {format.won(value)}
        </Text>
        {isKorean && !isShort && (
          // The line is always there, so that the figure does not jump.
          <Text variant="label" color="deep" center>
            {readBack ?? '\u00A0'}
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
            onPress={() => raiseTo(value + step, onChange)}
            style={styles.chip}
          >
            <Text variant="label" color="deep">
              {isKorean ? `+${step / MAN}만` : `+${step.toLocaleString('en-US')}`}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function AmountKeypad({ value, onChange }: AmountProps): ReactElement {
  const append = (digits: string): void => raiseTo(Number(`${value}${digits}`), onChange);
  return (
    <Keypad
      onDigit={append}
      onErase={() => onChange(Math.floor(value / 10))}
      onClear={() => onChange(0)}
      extraKey={{ label: '00', onPress: () => append('00') }}
    />
  );
}

const styles = StyleSheet.create({
  // Takes back most of the page's padding, so that the chips sit with the keys.
  entry: { flexGrow: 1, gap: space.sm, marginBottom: -space.md },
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
