import { chargeFor, fractionToBps } from '@voucher/core';
import type { BankAccount } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRows, Divider, Screen, Section, Text } from '@/components';
import type { MoneyAction } from '@/hooks/useMoneyAction';
import { AccountPicker } from '@/screens/bankAccounts/AccountPicker';
import type { AccountChoice } from '@/screens/bankAccounts/useAccountChoice';
import { useAccountName } from '@/screens/bankAccounts/useAccountName';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';
import { PolicyLink, PolicyPoints } from './Policy';
import { usePriceRows } from './usePriceRows';

interface TopUpReviewProps {
  faceAmount: number;
  discountRate: number;
  account: BankAccount;
  choice: AccountChoice;
  action: MoneyAction<'POST /top-ups'>;
  onBack: () => void;
}

export function TopUpReview({
  faceAmount,
  discountRate,
  account,
  choice,
  action,
  onBack,
}: TopUpReviewProps): ReactElement {
  const { t } = useTranslation();
  const accountName = useAccountName()(account);
  const chargedAmount = chargeFor(faceAmount, fractionToBps(discountRate));
  const rows = usePriceRows({ faceAmount, discountRate, chargedAmount });

  const confirm = (): void =>
    action.start(
      { body: { accountId: account.id, faceAmount, expectedAmount: chargedAmount } },
      {
        title: t('topUps.review.prompt'),
        amount: faceAmount,
        detail: t('topUps.review.promptDetail', { account: accountName, amount: chargedAmount }),
      },
    );

  return (
    <Screen
      title={t('topUps.title')}
      onBack={onBack}
      footer={
        <MoneyButton
          action={action}
          label={t('topUps.review.confirm', { amount: faceAmount })}
          onPress={confirm}
        />
      }
    >
      <Text variant="heading" heading={2}>
        {t('topUps.review.heading', { amount: faceAmount })}
      </Text>
      <AccountPicker label={t('topUps.fromAccount')} choice={choice} />
      <Card>
        <DetailRows rows={[rows.face, rows.discount]} />
        <Divider />
        <DetailRows rows={[rows.charge]} />
      </Card>
      <Section title={t('topUps.review.policy')}>
        <PolicyPoints points={['cancel', 'refund', 'between']} faceAmount={faceAmount} />
        <PolicyLink />
      </Section>
    </Screen>
  );
}
