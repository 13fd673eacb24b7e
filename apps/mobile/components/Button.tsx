import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, radius, sizes, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'deep', ink: 'onBrand' },
  secondary: { ground: 'tint', ink: 'deep' },
  danger: { ground: 'redTint', ink: 'redText' },
  quiet: { ground: null, ink: 'deep' },
} as const satisfies Record<string, { ground: ColorName | null; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Lower and with smaller text, for use inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why above it. */
  disabledReason?: string | null;
  /** For screen readers, where the label alone is unclear, as one Delete among ten is. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy = false,
  disabled,
  disabledReason,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const isOff = Boolean(disabled || disabledReason);
  const look = LOOKS[variant];
  const ground = look.ground && (isOff ? 'border' : look.ground);
  const ink = isOff ? 'secondary' : look.ink;

  return (
    <View style={[styles.frame, style]}>
      {disabledReason ? (
        <Text variant="caption" color="secondary" center>
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={busy}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isOff || busy}
        onPress={() => onPress()}
        style={[
          styles.button,
          compact ? styles.compact : styles.full,
          ground && { backgroundColor: colors[ground] },
        ]}
      >
        {busy ? (
          <ActivityIndicator color={colors[ink]} aria-hidden />
        ) : (
          icon && !isNarrow && <Icon name={icon} size={20} color={ink} />
        )}
        <Text variant={compact ? 'label' : 'title'} color={ink} center style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  full: { minHeight: sizes.button, borderRadius: radius.row },
  compact: { borderRadius: radius.small },
  label: { flexShrink: 1 },
});
