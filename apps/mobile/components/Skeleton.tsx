import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, space } from '@/theme';
import { Card } from './Card';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  corner?: number;
}

export function Skeleton({
  height = 14,
  width = '100%',
  corner = radius.small,
}: SkeletonProps): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: corner, backgroundColor: colors.border },
        !isStill && PULSE,
      ]}
    />
  );
}

export function SkeletonRows({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card style={styles.rows}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={40} width={40} />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
