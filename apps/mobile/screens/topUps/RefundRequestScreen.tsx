import type { TopUpAction } from '@voucher/core';
import type { TopUp } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setTopUp, useTopUp } from '@/api/topUps';
import { goToTab } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import {
  Banner,
  Card,
  EmptyState,
  ListRow,
  QueryView,
  ResultView,
  Screen,
  Text,
} from '@/components';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { AccountPicker } from '@/screens/bankAccounts/AccountPicker';
import { BankMark } from '@/screens/bankAccounts/BankMark';
import { useAccountChoice } from '@/screens/bankAccounts/useAccountChoice';
import { useAccountName } from '@/screens/bankAccounts/useAccountName';
import { MoneyButton } from '@/screens/confirmation/MoneyButton';
import { PayoutProgress } from './PayoutProgress';
import { RefundBreakdown } from './RefundBreakdown';

/** Asks for whichever of cancel and refund is open. */
export function RefundRequestScreen({
  route,
  navigation,
}: ScreenProps<'RefundRequest'>): ReactElement {
  const { t } = useTranslation();
  const nameOf = useAccountName();
  const { id } = route.params;
  const query = useTopUp(id);
  const choice = useAccountChoice();
  const calls = {
    cancel: useMoneyAction('POST /top-ups/:id/cancel', 'TopUpDetail', setTopUp),
    refund: useMoneyAction('POST /top-ups/:id/refund', 'TopUpDetail', setTopUp),
  };
  const topUp = query.data;
  const showDetail = {
    label: t('topUps.result.details'),
    onPress: () => navigation.popTo('TopUpDetail', { id }),
  };

  const payout = (calls.cancel.record ?? calls.refund.record) && topUp?.payouts.at(-1);
  if (payout)
    return (
      <ResultView
        tone={payout.status === 'NeedsAccount' ? 'warning' : 'success'}
        title={t(calls.cancel.record ? 'topUps.cancel.done' : 'topUps.refund.done')}
        body={
          payout.status === 'NeedsAccount'
            ? t('topUps.request.pickBelow')
            : t('topUps.request.leftBalance', { amount: payout.faceAmount })
        }
        action={{
          label: t('common.goHome'),
          variant: payout.status === 'NeedsAccount' ? 'secondary' : 'primary',
          onPress: () => goToTab('Home'),
        }}
        secondaryAction={showDetail}
      >
        <PayoutProgress payout={payout} />
      </ResultView>
    );

  if (!topUp?.action)
    return (
      <Screen title={t('topUps.request.title')}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="receipt-outline"
              title={t('topUps.request.none')}
              action={showDetail}
            />
          )}
        </QueryView>
      </Screen>
    );

  const { kind, amount } = topUp.action;
  const account = topUp.actionAccountId ? topUp.account : choice.account;
  const confirm = (): void =>
    account &&
    calls[kind].start(
      { params: { id }, body: { accountId: account.id, expectedAmount: amount } },
      {
        title: t(`topUps.${kind}.open`),
        amount,
        detail: t('topUps.request.promptDetail', { account: nameOf(account) }),
      },
    );

  return (
    <Screen
      title={t(`topUps.${kind}.open`)}
      footer={
        <MoneyButton
          action={calls[kind]}
          label={t('topUps.request.confirm', { amount })}
          disabled={!account}
          onPress={confirm}
        />
      }
    >
      <Terms topUp={topUp} action={topUp.action} />
      {topUp.actionAccountId ? (
        <Card flush>
          <ListRow
            leading={<BankMark bankCode={topUp.account.bankCode} />}
            title={nameOf(topUp.account)}
            subtitle={t('topUps.request.sameAccount')}
          />
        </Card>
      ) : (
        <>
          <Banner body={t('topUps.refusals.PAYOUT_ACCOUNT_NEEDED')} />
          <AccountPicker label={t('topUps.toAccount')} choice={choice} />
        </>
      )}
    </Screen>
  );
}

function Terms({ topUp, action }: { topUp: TopUp; action: TopUpAction }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="heading" heading={2}>
        {t('topUps.request.heading', { amount: action.amount })}
      </Text>
      <Text color="secondary">
        {t(`topUps.${action.kind}.effect`, { amount: topUp.leftAmount })}
      </Text>
      <RefundBreakdown topUp={topUp} amount={action.amount} />
    </>
  );
}
