import { StackActions, useNavigation } from '@react-navigation/native';
import { formatPhone } from '@voucher/core';
import type { Gift } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goToTab } from '@/app/navigation';
import { ResultView } from '@/components';
import { useLiveGift } from './useLiveGift';
import { STATUS_TONES, explainToSender, giftTitle } from './wording';

interface GiftResultProps {
  gift: Gift;
  onFixName: () => void;
}

export function GiftResult({ gift: sent, onFixName }: GiftResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gift = useLiveGift(sent.id, sent).data ?? sent;

  const home = { label: t('common.goHome'), onPress: () => goToTab('Home') };
  const details = {
    label: t('gifts.result.details'),
    onPress: () => navigation.dispatch(StackActions.replace('GiftDetail', { id: gift.id })),
  };
  const fixName = { label: t('gifts.result.fixName'), onPress: onFixName };
  const [action, secondaryAction] =
    gift.returnReason === 'nameMismatch' ? [fixName, home] : [home, details];

  return (
    <ResultView
      tone={STATUS_TONES[gift.status]}
      title={t(`gifts.headline.${gift.status}`)}
      subject={giftTitle(t, gift)}
      amount={gift.amount}
      body={explainToSender(t, gift)}
      rows={[
        { label: t('gifts.detail.phone'), value: formatPhone(gift.recipientPhone) },
        gift.message !== '' && { label: t('gifts.detail.message'), value: gift.message },
      ]}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
