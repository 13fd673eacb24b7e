import { useMutation } from '@tanstack/react-query';
import type { Payout } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { redirectPayout } from '@/api/topUps';
import { Banner, Button, Card, DetailRows, Divider, Icon, Text, type IconName } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { errorText } from '@/locales/errorText';
import { AccountPicker } from '@/screens/bankAccounts/AccountPicker';
import { useAccountChoice } from '@/screens/bankAccounts/useAccountChoice';
import { useAccountName } from '@/screens/bankAccounts/useAccountName';
import { space, type ColorName } from '@/theme';

const MARKS: Record<Payout['status'], { name: IconName; color: ColorName }> = {
  Paid: { name: 'checkmark-circle', color: 'green' },
  Sending: { name: 'time', color: 'amber' },
  NeedsAccount: { name: 'alert-circle', color: 'red' },
};

/** Where money on its way to the bank stands. If the bank refused it, the user picks an account here. */
export function PayoutProgress({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useAccountName();
  const { status, account, refusal, paidAt } = payout;
  const note = {
    Paid: paidAt && format.dateTime(paidAt),
    Sending: t('topUps.payout.sendingHint'),
    NeedsAccount: t(
      refusal === 'closedAccount' ? 'topUps.payout.closedHint' : 'topUps.payout.refusedHint',
    ),
  }[status];

  return (
    <Card>
      <DetailRows
        rows={[
          { label: t('topUps.request.paidBack'), value: format.won(payout.amount), strong: true },
          account &&
            status !== 'NeedsAccount' && { label: t('topUps.toAccount'), value: nameOf(account) },
        ]}
      />
      <Divider />
      <Step
        status="Paid"
        title={t('topUps.payout.requested')}
        note={format.dateTime(payout.createdAt)}
      />
      <Step status={status} title={t(`topUps.payout.${status}`)} note={note} />
      {status === 'NeedsAccount' && <Redirect payoutId={payout.id} />}
    </Card>
  );
}

function Step({
  status,
  title,
  note,
}: {
  status: Payout['status'];
  title: string;
  note: string | null;
}): ReactElement {
  return (
    <View style={styles.step} aria-live="polite">
      <Icon {...MARKS[status]} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text color="secondary">{note}</Text>
      </View>
    </View>
  );
}

function Redirect({ payoutId }: { payoutId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const choice = useAccountChoice();
  const redirect = useMutation({
    mutationFn: (accountId: string) => redirectPayout(payoutId, accountId),
  });
  const { account } = choice;

  return (
    <>
      <AccountPicker label={t('topUps.toAccount')} choice={choice} />
      {redirect.error && <Banner tone="danger" body={errorText(t, redirect.error)} />}
      {account && (
        <Button
          label={t('topUps.payout.redirect')}
          busy={redirect.isPending}
          disabledReason={isOnline ? null : t('common.offline.needsConnection')}
          onPress={() => redirect.mutate(account.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1 },
});
