import { bankName, searchBanks } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  FieldNote,
  ListRow,
  Sheet,
  Text,
  TextField,
  Touchable,
} from '@/components';
import { useLanguage } from '@/stores/language';
import { colors, radius, space } from '@/theme';
import { BankMark } from './BankMark';

interface BankPickerProps {
  bankCode: string | undefined;
  error: string | null;
  onPick: (bankCode: string) => void;
}

export function BankPicker({ bankCode, error, onPick }: BankPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {t('bankAccounts.bank.label')}
      </Text>
      <Card flush>
        <ListRow
          icon="business-outline"
          leading={bankCode && <BankMark bankCode={bankCode} />}
          title={bankCode ? bankName(bankCode, language) : t('bankAccounts.bank.choose')}
          onPress={() => setOpen(true)}
        />
      </Card>
      <FieldNote error={error} />
      <Sheet
        tall
        open={isOpen}
        title={t('bankAccounts.bank.choose')}
        onClose={() => setOpen(false)}
      >
        <BankSearch
          onPick={(code) => {
            setOpen(false);
            onPick(code);
          }}
        />
      </Sheet>
    </View>
  );
}

function BankSearch({ onPick }: Pick<BankPickerProps, 'onPick'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const banks = searchBanks(typed);

  return (
    <>
      <TextField
        label={t('bankAccounts.bank.search')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {banks.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('bankAccounts.bank.noMatch')}
          body={t('bankAccounts.bank.noMatchHint')}
        />
      )}
      <View style={styles.grid}>
        {banks.map((bank) => (
          <Touchable key={bank.code} onPress={() => onPick(bank.code)} style={styles.bank}>
            <BankMark bankCode={bank.code} />
            <Text variant="label" style={styles.name}>
              {bank[language]}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  bank: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
});
