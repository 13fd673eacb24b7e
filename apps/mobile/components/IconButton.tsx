import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LARGEST_COUNT = 99;

export function badgeText(count: number): string {
  return count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : String(count);
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** A badge. Screen readers get it only through `label`, which must hold its `badgeText`. */
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  count = 0,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.off, style]}
    >
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <View style={styles.badge} aria-hidden>
          <Text variant="tag" color="onBrand" center maxFontSizeMultiplier={1.2}>
            {badgeText(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  off: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 19,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.redText,
  },
});
