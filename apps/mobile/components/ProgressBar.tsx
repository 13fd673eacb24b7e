import type { DimensionValue } from 'react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** Says in words what the bar shows. */
  label: string;
  /** From 0 to 1, as is `mark`. */
  fraction: number;
  mark?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

function percentOf(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

export function ProgressBar({
  label,
  fraction,
  mark,
  color = 'brand',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const share = (part: number): DimensionValue => `${percentOf(part)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentOf(fraction))}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: share(fraction), backgroundColor: colors[color] }]} />
      {mark !== undefined && <View style={[styles.mark, { left: share(mark) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round },
  mark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
