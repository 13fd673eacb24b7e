import { useNavigation } from '@react-navigation/native';
import {
  CANCEL_WINDOW_DAYS,
  REFUND_THRESHOLD_BPS,
  bpsToFraction,
  refundThreshold,
} from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, Touchable, type IconName } from '@/components';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { space } from '@/theme';

export const POLICY_FIGURES = {
  days: CANCEL_WINDOW_DAYS,
  share: bpsToFraction(REFUND_THRESHOLD_BPS),
};

const POINT_ICONS = {
  cancel: 'calendar-outline',
  refund: 'cash-outline',
  between: 'wallet-outline',
  order: 'swap-vertical-outline',
  gifts: 'gift-outline',
  received: 'heart-outline',
  account: 'business-outline',
  limit: 'speedometer-outline',
} satisfies Record<string, IconName>;

interface PolicyPointsProps {
  points: (keyof typeof POINT_ICONS)[];
  /** The top-up whose figures the texts use. */
  faceAmount: number;
}

export function PolicyPoints({ points, faceAmount }: PolicyPointsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const figures = { ...POLICY_FIGURES, face: faceAmount, threshold: refundThreshold(faceAmount) };
  return (
    <Card style={styles.points}>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          {!isNarrow && <Icon name={POINT_ICONS[point]} color="deep" />}
          <View style={styles.texts}>
            <Text variant="label">{t(`topUps.policy.${point}.title`, figures)}</Text>
            <Text color="secondary">{t(`topUps.policy.${point}.body`, figures)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function PolicyLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable role="link" onPress={() => navigation.navigate('RefundPolicy')} style={styles.link}>
      <Text variant="label" color="deep" center>
        {t('topUps.policy.link')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.lg },
  point: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
  link: { justifyContent: 'center' },
});
