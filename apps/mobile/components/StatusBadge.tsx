import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { Text } from './Text';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { fill, tint, text } = tones[tone];
  return (
    // The outer row keeps the badge as wide as its text, in a column or in a row.
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
        <View style={[styles.dot, { backgroundColor: colors[fill] }]} />
        <Text variant="tag" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1 },
});
