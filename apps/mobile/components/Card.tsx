import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/theme';

interface CardProps {
  children: ReactNode;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, flush, style }: CardProps): ReactElement {
  return <View style={[styles.card, flush ? styles.flush : styles.padded, style]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { paddingVertical: space.xs },
  divider: { height: 1, backgroundColor: colors.well },
});
