import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHardwareKeys, type KeyHandlers } from '@/hooks/useHardwareKeys';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { space } from '@/theme';
import { KeypadKey, keyShape, type Key } from './KeypadKey';

interface KeypadProps extends KeyHandlers {
  /** Runs on a long press of the erase key. */
  onClear?: () => void;
  /** The key left of 0. */
  extraKey?: Key;
  /** Large round keys, for a password. */
  round?: boolean;
  disabled?: boolean;
}

export function Keypad({
  onDigit,
  onErase,
  onClear,
  extraKey,
  round,
  disabled,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const keypad = useRef<View>(null);
  useHardwareKeys(keypad, disabled ? null : { onDigit, onErase });

  const digit = (label: string): Key => ({ label, onPress: () => onDigit(label) });
  const erase: Key = {
    label: t('common.amount.erase'),
    icon: 'backspace-outline',
    onPress: onErase,
    onLongPress: onClear,
  };
  const rows = [
    ...['123', '456', '789'].map((row) => [...row].map(digit)),
    [extraKey, digit('0'), erase],
  ];

  return (
    <View ref={keypad} style={[!isShort && styles.spaced, disabled && styles.off]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, round && styles.roundRow]}>
          {row.map((key, index) =>
            key ? (
              <KeypadKey key={index} {...key} round={round} low={isShort} disabled={disabled} />
            ) : (
              <View key={index} style={keyShape(round, isShort)} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.xs },
  off: { opacity: 0.4 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  roundRow: { gap: space.xl, marginBottom: space.xs },
});
