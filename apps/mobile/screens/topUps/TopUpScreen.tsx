import { usePreventRemove } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setTopUp } from '@/api/topUps';
import { walletQuery } from '@/api/wallet';
import type { ScreenProps } from '@/app/routes';
import { QueryView, Screen } from '@/components';
import { useMoneyAction } from '@/hooks/useMoneyAction';
import { useAccountChoice } from '@/screens/bankAccounts/useAccountChoice';
import { TopUpAmount } from './TopUpAmount';
import { TopUpResult } from './TopUpResult';
import { TopUpReview } from './TopUpReview';

/** Three steps that share the amount and the account: enter, review, result. */
export function TopUpScreen({ navigation }: ScreenProps<'TopUp'>): ReactElement {
  const { t } = useTranslation();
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

  if (!wallet)
    return (
      <Screen title={t('topUps.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  return isReviewing && choice.account ? (
    <TopUpReview
      faceAmount={faceAmount}
      discountRate={wallet.discountRate}
      account={choice.account}
      choice={choice}
      action={action}
      onBack={() => setReviewing(false)}
    />
  ) : (
    <TopUpAmount
      wallet={wallet}
      choice={choice}
      value={faceAmount}
      onChange={setFaceAmount}
      onNext={() => setReviewing(true)}
    />
  );
}
