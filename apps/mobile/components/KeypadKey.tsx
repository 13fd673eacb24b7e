import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@/services/haptics';
import { colors } from '@/theme';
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
  shape: StyleProp<ViewStyle>;
  round?: boolean;
  disabled?: boolean;
}

export function KeypadKey(props: KeypadKeyProps): ReactElement {
  const { label, icon, onPress, onLongPress, shape, round, disabled } = props;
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
      style={[styles.key, shape, round && !icon && styles.well]}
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
  well: { backgroundColor: colors.well, borderColor: colors.border, borderWidth: 1 },
});
