import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceGroup,
  ChoiceRow,
  ListRow,
  QueryView,
  Sheet,
  Skeleton,
  Text,
} from '@/components';
import { AddAccountButton } from './AddAccountButton';
import { BankMark } from './BankMark';
import type { AccountChoice } from './useAccountChoice';
import { useAccountName } from './useAccountName';
import { useAccountRow } from './useAccountRow';

interface AccountPickerProps {
  /** What the account is for. */
  label: string;
  choice: AccountChoice;
}

/** The chosen account as a row, which opens the list. With no account it leads straight to adding one. */
export function AccountPicker({ label, choice }: AccountPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = useAccountName();
  const rowOf = useAccountRow();
  const [isOpen, setOpen] = useState(false);
  const { account } = choice;
  const closing = (next: () => void) => () => {
    setOpen(false);
    next();
  };

  return (
    <QueryView query={choice.query} skeleton={<Skeleton height={76} />}>
      {(accounts) => (
        <Card flush>
          {account ? (
            <ListRow
              leading={<BankMark bankCode={account.bankCode} />}
              title={nameOf(account)}
              subtitle={account.nickname ? `${label} · ${account.nickname}` : label}
              value={
                <Text variant="label" color="deep">
                  {t('bankAccounts.picker.change')}
                </Text>
              }
              chevron={false}
              onPress={() => setOpen(true)}
            />
          ) : (
            <ListRow
              icon="add"
              title={t('bankAccounts.add')}
              subtitle={t('bankAccounts.picker.none')}
              onPress={accounts.length === 0 ? choice.add : () => setOpen(true)}
            />
          )}
          <Sheet open={isOpen} title={label} onClose={() => setOpen(false)}>
            <ChoiceGroup label={label}>
              {accounts.map((each) => (
                <ChoiceRow
                  key={each.id}
                  {...rowOf(each)}
                  selected={each.id === account?.id}
                  disabled={!each.verified}
                  onPress={closing(() => choice.choose(each.id))}
                />
              ))}
            </ChoiceGroup>
            <AddAccountButton
              variant="secondary"
              accountCount={accounts.length}
              onPress={closing(choice.add)}
            />
            <Button
              variant="quiet"
              compact
              label={t('bankAccounts.picker.manage')}
              onPress={closing(() => navigation.navigate('BankAccounts'))}
            />
          </Sheet>
        </Card>
      )}
    </QueryView>
  );
}
