import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { keepToastsAbove } from './toast';

interface FooterProps {
  /** The page runs on beneath it, which a line shows. */
  coversPage: boolean;
  children: ReactNode;
}

export function Footer({ coversPage, children }: FooterProps): ReactElement {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => keepToastsAbove(height), [height]));
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, coversPage && styles.edge]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  edge: { borderTopColor: colors.border },
});
