import {
  CATEGORY_NAMES,
  MERCHANT_CATEGORIES,
  MERCHANT_TEXT_LIMITS as LIMITS,
  PROVINCES,
  formatBizRegNo,
  provinceName,
  readBizRegNo,
} from '@voucher/core';
import type { Merchant } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyAsMerchant, useMerchantChange } from '@/api/merchants';
import { Banner, FieldNote, LeaveGuard, Screen, Text, TextField } from '@/components';
import type { Attachment } from '@/services/attachments';
import type { Position } from '@/services/location';
import { useLanguage } from '@/stores/language';
import { ChoiceField } from './ChoiceField';
import { LicenceField } from './LicenceField';
import { PositionField } from './PositionField';
import { SaveButton } from './SaveButton';
import { lineProblem, useFields } from './useFields';

/** After a rejection it starts from what was sent before. */
export function ApplicationForm({ rejected }: { rejected: Merchant | null }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [licence, setLicence] = useState<Attachment | null>(null);
  const [position, setPosition] = useState<Position | null>(null);
  const form = useFields(
    {
      name: rejected?.name ?? '',
      bizRegNo: formatBizRegNo(rejected?.bizRegNo ?? ''),
      category: (rejected?.category ?? '') as string,
      province: rejected?.province ?? '',
      district: rejected?.district ?? '',
      address: rejected?.address ?? '',
    },
    (typed) => ({
      name: lineProblem(t, typed.name, LIMITS.name),
      bizRegNo: readBizRegNo(typed.bizRegNo) ? null : t('merchant.problems.bizRegNo'),
      category: typed.category ? null : t('merchant.problems.choose'),
      province: typed.province ? null : t('merchant.problems.choose'),
      district: lineProblem(t, typed.district, LIMITS.district),
      address: lineProblem(t, typed.address, LIMITS.address),
    }),
  );
  const applying = useMerchantChange((file: Attachment) =>
    applyAsMerchant({ ...form.values, ...position }, file),
  );

  const [firstFault] = [
    ...form.faulty.map((name) => t(`merchant.application.${name}`)),
    ...(licence ? [] : [t('merchant.licence.title')]),
  ];

  const submit = (): void => {
    if (form.check() && licence) applying.mutate(licence);
  };

  return (
    <Screen
      title={t('merchant.application.title')}
      footer={
        <>
          {/* The field at fault may be scrolled out of view. */}
          {form.isChecked && firstFault && (
            <FieldNote center error={t('merchant.problems.check', { field: firstFault })} />
          )}
          <SaveButton label={t('merchant.application.submit')} change={applying} onPress={submit} />
        </>
      }
    >
      {rejected?.rejectReason ? (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('merchant.application.lastReason')}
          body={rejected.rejectReason}
        />
      ) : (
        <Text variant="heading" heading={2}>
          {t('merchant.application.intro')}
        </Text>
      )}
      <Text color="secondary">{t('merchant.application.introBody')}</Text>
      <TextField label={t('merchant.application.name')} {...form.field('name')} />
      <TextField
        label={t('merchant.application.bizRegNo')}
        hint={t('merchant.application.bizRegNoHint')}
        keyboardType="number-pad"
        {...form.field('bizRegNo')}
      />
      <ChoiceField
        label={t('merchant.application.category')}
        options={MERCHANT_CATEGORIES.map((value) => ({
          value,
          label: CATEGORY_NAMES[value][language],
        }))}
        {...form.field('category')}
      />
      <ChoiceField
        label={t('merchant.application.province')}
        options={PROVINCES.map((value) => ({ value, label: provinceName(value, language) }))}
        {...form.field('province')}
      />
      <TextField
        label={t('merchant.application.district')}
        hint={t('merchant.application.districtHint')}
        {...form.field('district')}
      />
      <TextField
        label={t('merchant.application.address')}
        hint={t('merchant.application.addressHint')}
        {...form.field('address')}
      />
      <LicenceField
        licence={licence}
        isMissing={form.isChecked && !licence}
        onChange={setLicence}
      />
      <PositionField position={position} onChange={setPosition} />
      <LeaveGuard when={form.isChanged || licence !== null} />
    </Screen>
  );
}
