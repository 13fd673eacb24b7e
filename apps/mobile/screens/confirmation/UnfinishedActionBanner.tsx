import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { showMoneyAction, useMoneyActionStore } from '@/stores/moneyAction';

export function UnfinishedActionBanner(): ReactNode {
  const { t } = useTranslation();
  const isPutOff = useMoneyActionStore((state) => state.isPutOff);
  return (
    isPutOff && (
      <Banner
        tone="warning"
        title={t('authMethods.outcome.unfinished')}
        action={{ label: t('authMethods.outcome.checkNow'), onPress: showMoneyAction }}
      />
    )
  );
}
