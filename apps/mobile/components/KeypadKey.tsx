import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/services/haptics';
import { colors, radius, sizes } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Key {
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
  onPress: () => void;
  onLongPress?: () => void;
}

interface KeypadKeyProps extends Key {
  round?: boolean;
  low: boolean;
  disabled?: boolean;
}

export function keyShape(round: boolean | undefined, low: boolean): StyleProp<ViewStyle> {
  return [round ? styles.round : styles.wide, low && styles.low];
}

export function KeypadKey(props: KeypadKeyProps): ReactElement {
  const { label, icon, onPress, onLongPress, round, low, disabled } = props;
  // Each digit typed brings a new handler, which must not draw every key again.
  const press = useRef(onPress);
  useLayoutEffect(() => {
    press.current = onPress;
  });

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onLongPress={onLongPress}
      onPress={() => {
        haptics.tap();
        press.current();
      }}
      style={[styles.key, keyShape(round, low), round && !icon && styles.well]}
    >
      {icon ? (
        <Icon name={icon} size={26} color="secondary" />
      ) : (
        <Text variant="heading">{label}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center', justifyContent: 'center' },
  wide: { flex: 1, minHeight: 52, borderRadius: radius.row },
  round: { width: sizes.key, minHeight: sizes.key, borderRadius: radius.round },
  low: { minHeight: sizes.touch },
  well: { backgroundColor: colors.well, borderColor: colors.border, borderWidth: 1 },
});
