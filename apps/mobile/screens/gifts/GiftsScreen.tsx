import { useInfiniteQuery } from '@tanstack/react-query';
import type { Gift } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { giftQueries } from '@/api/gifts';
import type { ScreenProps } from '@/app/routes';
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Pills,
  Screen,
  StatusBadge,
  Text,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { STATUS_TONES } from './wording';

const DIRECTIONS = ['received', 'sent'] as const;

export function GiftsScreen({ route, navigation }: ScreenProps<'Gifts'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const direction = route.params?.direction === 'sent' ? 'sent' : 'received';
  const gifts = useInfiniteQuery(giftQueries.list(direction));

  return (
    <Screen title={t('gifts.box')} scroll={false}>
      <PagedList
        query={gifts}
        header={
          <Pills<Gift['direction']>
            tabs
            label={t('gifts.box')}
            options={DIRECTIONS.map((value) => ({ value, label: t(`gifts.list.${value}`) }))}
            value={direction}
            onChange={(chosen) => navigation.setParams({ direction: chosen })}
          />
        }
        groupBy={(gift) => format.day(direction === 'sent' ? gift.createdAt : gift.claimedAt!)}
        renderItem={(gift) => (
          <GiftRow gift={gift} onPress={() => navigation.navigate('GiftDetail', { id: gift.id })} />
        )}
        empty={
          direction === 'sent' ? (
            <EmptyState
              icon="paper-plane-outline"
              title={t('gifts.list.noneSent')}
              body={t('gifts.list.noneSentBody')}
              action={{ label: t('gifts.title'), onPress: () => navigation.popTo('Gift') }}
            />
          ) : (
            <EmptyState
              icon="gift-outline"
              title={t('gifts.list.noneReceived')}
              body={t('gifts.list.noneReceivedBody')}
            />
          )
        }
      />
    </Screen>
  );
}

function GiftRow({ gift, onPress }: { gift: Gift; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { direction, status, returnReason, expiresAt, unspent } = gift;
  const name = direction === 'sent' ? gift.recipientName : gift.senderName;
  const note =
    status === 'Sent'
      ? t('gifts.list.until', { expiresAt })
      : returnReason && t(`gifts.reason.${returnReason}`);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={note ?? undefined}
      chevron={false}
      value={
        <Text
          variant="label"
          color={status === 'Returned' ? 'faint' : 'text'}
          style={styles.amount}
        >
          {format.won(gift.amount)}
        </Text>
      }
      onPress={onPress}
    >
      <View style={styles.badge}>
        {direction === 'sent' ? (
          <StatusBadge label={t(`gifts.status.${status}`)} tone={STATUS_TONES[status]} />
        ) : (
          <StatusBadge
            label={unspent ? t('gifts.list.left', { amount: unspent }) : t('gifts.list.spent')}
            tone={unspent ? 'info' : 'neutral'}
          />
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
  badge: { marginTop: space.xs, maxWidth: '100%' },
});
