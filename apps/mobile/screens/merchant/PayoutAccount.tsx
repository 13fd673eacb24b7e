import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bankAccountsQuery } from '@/api/bankAccounts';
import { call } from '@/api/client';
import { useMerchantChange, useMerchantQuery } from '@/api/merchants';
import {
  Banner,
  Button,
  Card,
  ChoiceGroup,
  ChoiceRow,
  ListRow,
  Sheet,
  showToast,
} from '@/components';
import { errorText } from '@/locales/errorText';
import { useLanguage } from '@/stores/language';
import { accountText } from './settlementParts';

/** Shows where a shop's settlements go, and lets the owner change it. */
export function PayoutAccount({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const merchant = useMerchantQuery('GET /me/merchants/:id', id).data;
  const accounts = useQuery(bankAccountsQuery).data?.filter(({ verified }) => verified);
  const choice = useMerchantChange(
    (accountId: string) =>
      call('PUT /me/merchants/:id/payout-account', { params: { id }, body: { accountId } }),
    () => {
      setChoosing(false);
      showToast(t('merchant.settlements.accountSaved'));
    },
  );

  if (!merchant || !accounts) return null;
  const chosen = accounts.find((account) => account.id === merchant.payoutAccountId);

  return (
    <Card flush>
      <ListRow
        icon={chosen ? 'wallet-outline' : 'alert-circle-outline'}
        tone={chosen ? 'info' : 'warning'}
        title={t('merchant.settlements.account')}
        subtitle={chosen ? accountText(chosen, language) : t('merchant.settlements.noAccount')}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        open={isChoosing}
        title={t('merchant.settlements.chooseAccount')}
        onClose={() => setChoosing(false)}
      >
        {accounts.length > 0 && (
          <ChoiceGroup label={t('merchant.settlements.account')}>
            {accounts.map((account) => (
              <ChoiceRow
                key={account.id}
                title={accountText(account, language)}
                subtitle={account.nickname ?? undefined}
                selected={account === chosen}
                disabled={choice.isPending}
                onPress={() => choice.mutate(account.id)}
              />
            ))}
          </ChoiceGroup>
        )}
        {choice.error && <Banner tone="danger" body={errorText(t, choice.error)} />}
        <Button
          variant="secondary"
          icon="add"
          label={t('merchant.settlements.addAccount')}
          onPress={() => {
            setChoosing(false);
            navigation.navigate('AddBankAccount');
          }}
        />
      </Sheet>
    </Card>
  );
}
