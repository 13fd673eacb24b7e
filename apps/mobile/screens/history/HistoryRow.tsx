import { useNavigation } from '@react-navigation/native';
import { bankName } from '@voucher/core';
import type { HistoryItem } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, StatusBadge, Text, type IconName } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/stores/language';
import { space, type Tone } from '@/theme';
import { movementOf } from './movement';

const KINDS = {
  topUp: { icon: 'add', tone: 'info', screen: 'TopUpDetail' },
  payment: { icon: 'storefront-outline', tone: 'neutral', screen: 'PaymentDetail' },
  giftSent: { icon: 'paper-plane-outline', tone: 'warning', screen: 'GiftDetail' },
  giftReceived: { icon: 'gift-outline', tone: 'success', screen: 'GiftDetail' },
  cancel: { icon: 'arrow-undo-outline', tone: 'info', screen: 'TopUpDetail' },
  refund: { icon: 'cash-outline', tone: 'info', screen: 'TopUpDetail' },
} as const satisfies Record<HistoryItem['kind'], { icon: IconName; tone: Tone; screen: string }>;

const CHANNEL_ICONS = {
  QR: 'storefront-outline',
  Card: 'card-outline',
  Online: 'bag-handle-outline',
} as const;

/** The usual happy ends wear no badge, so that the others stand out. */
type PlainStatus = 'Completed' | 'Approved' | 'Claimed';
type BadgedStatus = Exclude<HistoryItem['status'], PlainStatus>;

const BADGE_TONES: Record<BadgedStatus, Tone> = {
  Pending: 'warning',
  Held: 'warning',
  Sending: 'warning',
  Expired: 'warning',
  Sent: 'info',
  Paid: 'success',
  Failed: 'danger',
  Declined: 'danger',
  NeedsAccount: 'danger',
  Cancelled: 'neutral',
  Refunded: 'neutral',
  Returned: 'neutral',
};

function isBadged(status: HistoryItem['status']): status is BadgedStatus {
  return status in BADGE_TONES;
}

const AMOUNTS = {
  in: { sign: '+', color: 'greenText' },
  out: { sign: '−', color: 'text' },
  unsigned: { sign: '', color: 'faint' },
  void: { sign: '', color: 'faint' },
} as const;

interface HistoryRowProps {
  item: HistoryItem;
  /** For a list that has no day headings. */
  withDay?: boolean;
}

export function HistoryRow({ item, withDay }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  const { kind, status, channel, counterparty, bankCode, bankAmount, createdAt } = item;
  const { icon, tone, screen } = KINDS[kind];
  const movement = movementOf(item);
  const { sign, color } = AMOUNTS[movement];

  const what = channel ? t(`history.channels.${channel}`) : t(`history.kinds.${kind}`);
  const when = withDay ? format.shortDay(createdAt) : format.time(createdAt);
  const isBankRow = screen === 'TopUpDetail';
  const bankLine = kind === 'topUp' ? movement === 'in' && 'history.charged' : 'history.toAccount';

  return (
    <ListRow
      icon={channel ? CHANNEL_ICONS[channel] : icon}
      tone={movement === 'void' ? 'neutral' : tone}
      title={isBankRow ? what : counterparty}
      subtitle={`${when} · ${bankCode ? bankName(bankCode, language) : what}`}
      chevron={false}
      onPress={() => navigation.navigate(screen, { id: item.recordId })}
      value={
        <View style={styles.amounts}>
          <Text variant="label" color={color} style={movement === 'void' && styles.struck}>
            {sign + format.won(item.amount)}
          </Text>
          {bankAmount !== null && bankLine && (
            <Text variant="caption" color="faint">
              {t(bankLine, { amount: bankAmount })}
            </Text>
          )}
        </View>
      }
    >
      {isBadged(status) && (
        <View style={styles.badge}>
          <StatusBadge tone={BADGE_TONES[status]} label={t(`history.statuses.${status}`)} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amounts: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
  badge: { marginTop: space.xs, maxWidth: '100%' },
});
