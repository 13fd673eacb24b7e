import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { Gift } from '@voucher/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissGift, giftQueries } from '@/api/gifts';
import { walletQuery } from '@/api/wallet';
import { goToTab } from '@/app/navigation';
import { Button, DetailRows, IconButton, showToast } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/locales/errorText';
import { Voucher } from './Voucher';
import { giftTitle } from './wording';

/** Home's cards for the gifts that have arrived, until each is spent or dismissed. */
export function ReceivedGiftCards(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const received = useQuery(walletQuery).data?.giftReceivedUnspent ?? 0;
  const { data } = useQuery({
    ...giftQueries.fresh(received),
    enabled: received > 0,
    placeholderData: keepPreviousData,
  });
  if (received === 0 || !data) return null;

  const others = data.total - data.items.length;
  return (
    <>
      {data.items.map((gift) => (
        <GiftCard key={gift.id} gift={gift} />
      ))}
      {others > 0 && (
        <Button
          variant="quiet"
          compact
          label={t('gifts.arrived.more', { count: others })}
          onPress={() => navigation.navigate('Gifts')}
        />
      )}
    </>
  );
}

function GiftCard({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = giftTitle(t, gift);
  const dismissal = useMutation({
    mutationFn: () => dismissGift(gift.id),
    onError: (error) => showToast(errorText(t, error), 'danger'),
  });
  useAnnouncement(t('gifts.arrived.announcement', { title, amount: gift.amount }));

  return (
    <Voucher
      title={title}
      amount={gift.amount}
      message={gift.message}
      corner={
        <IconButton
          icon="close"
          color="secondary"
          label={t('gifts.arrived.dismiss', { title })}
          disabled={dismissal.isPending}
          onPress={() => dismissal.mutate()}
        />
      }
    >
      {gift.unspent !== gift.amount && (
        <DetailRows
          rows={[{ label: t('gifts.detail.unspent'), value: format.won(gift.unspent ?? 0) }]}
        />
      )}
      <Button compact icon="scan" label={t('gifts.pay')} onPress={() => goToTab('PayQr')} />
    </Voucher>
  );
}
