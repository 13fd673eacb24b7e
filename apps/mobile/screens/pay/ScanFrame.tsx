import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { colors, radius } from '@/theme';

const LARGEST_SIDE = 260;
const SHARE_OF_HEIGHT = 0.4;
const TURNS = ['0deg', '90deg', '180deg', '270deg'];

export function ScanFrame(): ReactElement {
  const side = Math.min(LARGEST_SIDE, useWindowDimensions().height * SHARE_OF_HEIGHT);
  return (
    <View aria-hidden style={[styles.window, { width: side, height: side }]}>
      {TURNS.map((rotate) => (
        <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <View style={styles.corner} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The shadow dims the picture everywhere but inside the frame.
  window: { borderRadius: radius.row, boxShadow: `0 0 0 1000px ${colors.scrim}` },
  corner: {
    width: 44,
    height: 44,
    borderColor: colors.brand,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radius.row,
  },
});
