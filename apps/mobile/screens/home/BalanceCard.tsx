import type { Wallet } from '@voucher/core/api';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ProgressBar, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/stores/preferences';
import { colors, radius, raised, space } from '@/theme';
import { HomeActions } from './HomeActions';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isHidden = usePreferences((state) => state.isBalanceHidden);
  const { balance, giftReceivedUnspent, monthTopUp, monthlyLimit, discountRate } = wallet;
  const monthUse = t('home.ofLimit', { used: monthTopUp, limit: monthlyLimit });

  const notes =
    giftReceivedUnspent > 0 && !isHidden
      ? [
          t('home.received', { amount: giftReceivedUnspent }),
          t('home.toppedUp', { amount: balance - giftReceivedUnspent }),
        ]
      : discountRate > 0 && monthTopUp < monthlyLimit
        ? [t('home.discount', { rate: discountRate })]
        : [];

  return (
    <View style={styles.shadow}>
      <LinearGradient colors={[colors.brand, colors.deep]} {...DIAGONAL} style={styles.card}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />

        <View style={styles.balance}>
          <View style={styles.labelRow}>
            <Text variant="label" color="onBrand" heading={2} style={styles.label}>
              {t('home.balance')}
            </Text>
            <IconButton
              icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
              color="onBrand"
              label={t(isHidden ? 'home.show' : 'home.hide')}
              onPress={() => usePreferences.setState({ isBalanceHidden: !isHidden })}
              style={styles.eye}
            />
          </View>
          <Text
            testID="balance"
            variant="figure"
            color="onBrand"
            {...(isHidden && { role: 'img', 'aria-label': t('home.hidden') })}
          >
            {isHidden ? '••••••' : format.won(balance)}
          </Text>
          <View style={styles.notes}>
            {notes.map((note) => (
              <View key={note} style={styles.note}>
                <Text variant="tag" color="onBrand">
                  {note}
                </Text>
              </View>
            ))}
          </View>
        </View>

        <View style={styles.month}>
          <View style={styles.monthTexts}>
            <Text variant="caption" color="onBrand">
              {t('home.monthTopUp')}
            </Text>
            <Text variant="tag" color="onBrand">
              {monthUse}
            </Text>
          </View>
          <ProgressBar
            label={`${t('home.monthTopUp')} ${monthUse}`}
            fraction={monthTopUp / monthlyLimit}
            color="onBrand"
            trackColor="glass"
          />
        </View>

        <HomeActions />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { ...raised, borderRadius: radius.sheet, backgroundColor: colors.deep },
  card: { gap: space.edge, padding: space.edge, borderRadius: radius.sheet, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.onBrand,
    opacity: 0.07,
  },
  largeCircle: { width: 190, height: 190, top: -80, right: -60 },
  smallCircle: { width: 110, height: 110, top: -50, right: 70 },
  balance: { gap: space.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  eye: { margin: -space.md },
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  note: {
    flexShrink: 1,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.row,
    backgroundColor: colors.shade,
  },
  month: { gap: space.sm },
  monthTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
