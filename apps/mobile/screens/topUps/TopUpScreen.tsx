import { usePreventRemove } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { checkTopUpAmount } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { setTopUp } from '@/api/topUps';
import { walletQuery } from '@/api/wallet';
import type { ScreenProps } from '@/app/routes';
import { Banner, Button, QueryView, Screen } from '@/components';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { useOnline } from '@/hooks/useOnline';
import { AccountPicker } from '@/screens/bankAccounts/AccountPicker';
import { useAccountChoice } from '@/screens/bankAccounts/useAccountChoice';
import { TopUpAmount } from './TopUpAmount';
import { TopUpResult } from './TopUpResult';
import { TopUpReview } from './TopUpReview';

/** On a shorter screen the keypad needs the account's place. The review step shows it anyway. */
const ROOMY_HEIGHT = 780;

/** Three steps that share the amount and the account: enter, review, result. */
export function TopUpScreen({ navigation }: ScreenProps<'TopUp'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const query = useQuery(walletQuery);
  const choice = useAccountChoice();
  const [faceAmount, setFaceAmount] = useState(0);
  const [isReviewing, setReviewing] = useState(false);
  const action = useMoneyAction('POST /top-ups', 'TopUpDetail', setTopUp);
  const wallet = query.data;

  usePreventRemove(isReviewing && !action.record, ({ data }) => {
    if (data.action.type === 'GO_BACK' || data.action.type === 'POP') setReviewing(false);
    else navigation.dispatch(data.action);
  });

  if (action.record)
    return (
      <TopUpResult
        record={action.record}
        onRetry={action.retry}
        onEdit={() => {
          setReviewing(false);
          action.reset();
        }}
      />
    );

  if (isReviewing && wallet && choice.account)
    return (
      <TopUpReview
        faceAmount={faceAmount}
        discountRate={wallet.discountRate}
        account={choice.account}
        choice={choice}
        action={action}
        onBack={() => setReviewing(false)}
      />
    );

  const needsAccount = choice.query.data !== undefined && !choice.account;
  const isValid = wallet?.fdsHold === false && !checkTopUpAmount(faceAmount, wallet.monthTopUp);
  return (
    <Screen
      title={t('topUps.title')}
      footer={
        <Button
          label={t(needsAccount ? 'topUps.enter.addAccount' : 'common.next')}
          disabled={!isValid || !choice.query.data}
          disabledReason={isOnline ? null : t('common.offline.moneyDisabled')}
          onPress={choice.account ? () => setReviewing(true) : choice.add}
        />
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            {loaded.fdsHold && <Banner tone="warning" body={t('common.refusals.UNDER_REVIEW')} />}
            {(isRoomy || choice.query.isError) && (
              <AccountPicker label={t('topUps.fromAccount')} choice={choice} />
            )}
            <TopUpAmount wallet={loaded} value={faceAmount} onChange={setFaceAmount} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
