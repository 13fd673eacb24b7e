import { CATEGORY_NAMES, formatBizRegNo, fullAddress } from '@voucher/core';
import type { Merchant } from '@voucher/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goToTab } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Banner, QueryView, ResultView, Screen } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/stores/language';
import type { Tone } from '@/theme';
import { ApplicationForm } from './ApplicationForm';
import { useMyMerchants } from './useMyMerchants';

const TONES: Record<Merchant['status'], Tone> = {
  Pending: 'warning',
  Approved: 'success',
  Rejected: 'danger',
  Suspended: 'danger',
};

export function ApplicationScreen({
  navigation,
}: ScreenProps<'MerchantApplication'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const mine = useMyMerchants();
  const [redoneId, setRedoneId] = useState<string>();

  if (!mine.data)
    return (
      <Screen title={t('merchant.application.title')}>
        <QueryView query={mine}>{() => null}</QueryView>
      </Screen>
    );

  const { application } = mine.data;
  if (!application || application.id === redoneId)
    return <ApplicationForm rejected={application} />;

  const { id, status } = application;
  const reason = application.rejectReason ?? application.suspendReason;
  const goHome = { label: t('common.goHome'), onPress: () => goToTab('Home') };
  const next = {
    Approved: {
      label: t('merchant.mode.toMerchant'),
      onPress: () => navigation.replace('MerchantHome', { id }),
    },
    Rejected: { label: t('merchant.application.again'), onPress: () => setRedoneId(id) },
    Pending: undefined,
    Suspended: undefined,
  }[status];

  return (
    <ResultView
      tone={TONES[status]}
      title={t(`merchant.application.heading.${status}`)}
      body={t(`merchant.application.body.${status}`)}
      rows={[
        { label: t('merchant.application.name'), value: application.name },
        { label: t('merchant.application.bizRegNo'), value: formatBizRegNo(application.bizRegNo) },
        {
          label: t('merchant.application.category'),
          value: CATEGORY_NAMES[application.category][language],
        },
        { label: t('merchant.application.fullAddress'), value: fullAddress(application) },
        { label: t('merchant.application.appliedAt'), value: format.date(application.createdAt) },
      ]}
      action={next ?? goHome}
      secondaryAction={next && goHome}
    >
      {reason ? (
        <Banner tone="danger" title={t('merchant.application.reason')} body={reason} />
      ) : null}
    </ResultView>
  );
}
