import { chargeFor, fractionToBps } from '@voucher/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section, Text } from '@/components';
import { PolicyPoints } from './Policy';
import { RefundBreakdown } from './RefundBreakdown';

const EXAMPLE = {
  faceAmount: 100_000,
  usedAmount: 70_000,
  refundedAmount: 0,
  leftAmount: 30_000,
  discountRate: 0.1,
};

export function RefundPolicyScreen(): ReactElement {
  const { t } = useTranslation();
  const { faceAmount, leftAmount, discountRate } = EXAMPLE;
  return (
    <Screen title={t('topUps.policy.title')}>
      <Text variant="heading" heading={2}>
        {t('topUps.policy.heading')}
      </Text>
      <PolicyPoints points={['cancel', 'refund', 'between']} faceAmount={faceAmount} />
      <Section title={t('topUps.policy.example')}>
        <RefundBreakdown
          topUp={EXAMPLE}
          amount={chargeFor(leftAmount, fractionToBps(discountRate))}
        />
      </Section>
      <Section title={t('topUps.policy.more')}>
        <PolicyPoints
          points={['order', 'gifts', 'received', 'account', 'limit']}
          faceAmount={faceAmount}
        />
      </Section>
    </Screen>
  );
}
