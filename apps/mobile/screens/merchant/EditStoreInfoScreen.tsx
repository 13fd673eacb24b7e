import { MERCHANT_TEXT_LIMITS as LIMITS, isStorePhone } from '@voucher/core';
import type { Merchant } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useMerchantChange, useMerchantQuery } from '@/api/merchants';
import type { ScreenProps } from '@/app/routes';
import { LeaveGuard, QueryView, Screen, TextField, showToast } from '@/components';
import { SaveButton } from './SaveButton';
import { lengthProblem, useFields } from './useFields';

export function EditStoreInfoScreen({
  route,
  navigation,
}: ScreenProps<'EditStoreInfo'>): ReactElement {
  const { t } = useTranslation();
  const merchant = useMerchantQuery('GET /me/merchants/:id', route.params.id);
  if (merchant.data)
    return (
      <InfoForm
        merchant={merchant.data}
        onSaved={() => navigation.popTo('MerchantHome', route.params)}
      />
    );
  return (
    <Screen title={t('merchant.info.edit')}>
      <QueryView query={merchant}>{() => null}</QueryView>
    </Screen>
  );
}

function InfoForm({
  merchant,
  onSaved,
}: {
  merchant: Merchant;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, hours, phone, description } = merchant;
  const form = useFields({ hours, phone, description }, (typed) => ({
    hours: lengthProblem(t, typed.hours, LIMITS.hours),
    phone: isStorePhone(typed.phone) ? null : t('merchant.problems.storePhone'),
    description: lengthProblem(t, typed.description, LIMITS.description),
  }));
  const saving = useMerchantChange(
    () => call('PUT /me/merchants/:id/info', { params: { id }, body: form.values }),
    () => {
      showToast(t('merchant.info.saved'));
      onSaved();
    },
  );

  return (
    <Screen
      title={t('merchant.info.edit')}
      footer={
        <SaveButton
          label={t('common.save')}
          change={saving}
          onPress={() => form.check() && saving.mutate()}
        />
      }
    >
      <TextField
        label={t('merchant.info.hours')}
        hint={t('merchant.info.hoursHint')}
        {...form.field('hours')}
      />
      <TextField
        label={t('merchant.info.phone')}
        keyboardType="phone-pad"
        {...form.field('phone')}
      />
      <TextField label={t('merchant.info.description')} multiline {...form.field('description')} />
      <LeaveGuard when={form.isChanged} />
    </Screen>
  );
}
