import { useNavigation } from '@react-navigation/native';
import { checkTakeBack, formatPhone } from '@voucher/core';
import type { Gift } from '@voucher/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goToTab } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import {
  Banner,
  Button,
  Card,
  DetailRows,
  Divider,
  OfflineBanner,
  QueryView,
  Reference,
  Screen,
  StatusBadge,
  showToast,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';
import { Voucher } from './Voucher';
import { useLiveGift } from './useLiveGift';
import { STATUS_TONES, explainToSender, giftTitle } from './wording';

export function GiftDetailScreen({ route }: ScreenProps<'GiftDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useLiveGift(route.params.id);

  return (
    <Screen
      title={t('gifts.detail.title')}
      onRefresh={query.refetch}
      footer={query.data && <GiftAction gift={query.data} />}
    >
      <OfflineBanner query={query} />
      <QueryView query={query}>{(gift) => <GiftFacts gift={gift} />}</QueryView>
    </Screen>
  );
}

function GiftFacts({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, unspent } = gift;
  const isSender = gift.direction === 'sent';
  const tone = STATUS_TONES[status];
  const awaitsClaim = status === 'Sent' || status === 'Expired';
  const times = (['sentAt', 'expiresAt', 'claimedAt', 'returnedAt'] as const).map((key) => {
    const at = { ...gift, sentAt: gift.createdAt, expiresAt: awaitsClaim && gift.expiresAt }[key];
    return at ? { label: t(`gifts.detail.${key}`), value: format.dateTime(at) } : null;
  });

  return (
    <>
      <Voucher title={giftTitle(t, gift)} amount={gift.amount} message={gift.message}>
        <DetailRows
          rows={[
            unspent === null
              ? {
                  label: t('gifts.detail.status'),
                  value: <StatusBadge label={t(`gifts.status.${status}`)} tone={tone} />,
                }
              : { label: t('gifts.detail.unspent'), value: format.won(unspent), strong: true },
          ]}
        />
      </Voucher>
      {!isSender && <Banner body={t('gifts.detail.howToSpend')} />}
      {isSender && status !== 'Claimed' && <Banner tone={tone} body={explainToSender(t, gift)} />}
      <Card>
        <DetailRows
          rows={[
            isSender && { label: t('gifts.detail.phone'), value: formatPhone(gift.recipientPhone) },
            ...times,
          ]}
        />
        <Divider />
        <Reference value={gift.id} />
      </Card>
    </>
  );
}

function GiftAction({ gift }: { gift: Gift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takeBack = useMoneyAction('POST /gifts/:id/take-back', 'GiftDetail', () =>
    showToast(t('gifts.detail.takenBack'), 'success'),
  );
  const { id, amount, recipientName: name, recipientPhone: phone } = gift;

  if (gift.direction === 'received')
    return gift.unspent ? (
      <Button icon="scan" label={t('gifts.pay')} onPress={() => goToTab('PayQr')} />
    ) : null;

  if (gift.status === 'Held') return null;

  if (checkTakeBack(gift.status))
    return (
      <Button
        variant="secondary"
        label={t('gifts.detail.again')}
        onPress={() =>
          navigation.navigate('Gift', {
            name: gift.returnReason === 'nameMismatch' ? undefined : name,
            phone: formatPhone(phone),
          })
        }
      />
    );

  return (
    <MoneyButton
      action={takeBack}
      variant="danger"
      label={t('gifts.detail.takeBack')}
      onPress={() =>
        takeBack.start(
          { params: { id }, body: { expectedAmount: amount } },
          {
            title: t('gifts.detail.takeBackSummary'),
            amount,
            detail: t('gifts.detail.takeBackDetail', { name }),
          },
        )
      }
    />
  );
}
