import {
  BENEFIT_TYPES,
  MERCHANT_TEXT_LIMITS as LIMITS,
  isValidBenefit,
  maxBenefit,
  plainText,
  type Benefit,
} from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useMerchantChange } from '@/api/merchants';
import type { ScreenProps } from '@/app/routes';
import { Banner, LeaveGuard, Screen, TextField, showToast } from '@/components';
import { ChoiceField } from './ChoiceField';
import { SaveButton } from './SaveButton';
import { lineProblem, useFields } from './useFields';

const DAY_CHOICES = [1, 7, 30, 90];

function readBenefit(typed: { benefitType: string; value: string }): Benefit {
  const digits = plainText(typed.value).replace(/[\s,%원₩]/g, '');
  return {
    benefitType: typed.benefitType as Benefit['benefitType'],
    value: /^\d+$/.test(digits) ? Number(digits) : NaN,
  };
}

export function AddPromotionScreen({
  route,
  navigation,
}: ScreenProps<'AddPromotion'>): ReactElement {
  const { t } = useTranslation();
  const form = useFields(
    { title: '', benefitType: 'PercentOff', value: '', days: '7' },
    (typed) => {
      const benefit = readBenefit(typed);
      return {
        title: lineProblem(t, typed.title, LIMITS.promotionTitle),
        value: isValidBenefit(benefit)
          ? null
          : t(`merchant.problems.${benefit.benefitType}`, { max: maxBenefit(benefit.benefitType) }),
      };
    },
  );
  const benefit = readBenefit(form.values);
  const adding = useMerchantChange(
    () =>
      call('POST /me/merchants/:id/promotions', {
        params: route.params,
        body: { ...benefit, title: form.values.title, days: Number(form.values.days) },
      }),
    () => {
      showToast(t('merchant.promotions.started'));
      navigation.popTo('MerchantHome', route.params);
    },
  );

  return (
    <Screen
      title={t('merchant.promotions.add')}
      footer={
        <SaveButton
          label={t('merchant.promotions.start')}
          change={adding}
          onPress={() => form.check() && adding.mutate()}
        />
      }
    >
      <TextField label={t('merchant.promotions.name')} {...form.field('title')} />
      <ChoiceField
        label={t('merchant.promotions.kind')}
        options={BENEFIT_TYPES.map((value) => ({
          value,
          label: t(`merchant.promotions.kinds.${value}`),
        }))}
        {...form.field('benefitType')}
      />
      <TextField
        label={t(`merchant.promotions.value.${benefit.benefitType}`)}
        hint={benefit.benefitType === 'AmountOff' ? t('merchant.promotions.amountRule') : null}
        keyboardType="number-pad"
        {...form.field('value')}
      />
      <ChoiceField
        label={t('merchant.promotions.length')}
        options={DAY_CHOICES.map((count) => ({
          value: String(count),
          label:
            count === 1
              ? t('merchant.promotions.todayOnly')
              : t('merchant.promotions.days', { count }),
        }))}
        {...form.field('days')}
      />
      <Banner body={t('merchant.promotions.rule')} />
      <LeaveGuard when={form.isChanged} />
    </Screen>
  );
}
