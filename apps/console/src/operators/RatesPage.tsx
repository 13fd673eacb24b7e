import { useQuery } from '@tanstack/react-query';
import { MAX_RATE, bpsToFraction, fractionToBps } from '@voucher/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { routeQuery } from '../api/queries';
import { Card, ConfirmButton, Facts, Field, Loaded, Page, Row, type Typed } from '../kit';
import { useFormat } from '../text/format';

const RATES = ['discountRate', 'feeRate'] as const;

function saveRates(typed: Typed): Promise<unknown> {
  const rate = (name: string): number => bpsToFraction(Math.round(Number(typed(name)) * 100));
  return call('PUT /operator/rates', {
    body: { discountRate: rate('discountRate'), feeRate: rate('feeRate') },
  });
}

export function RatesPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(routeQuery('GET /operator/rates'));
  return (
    <Page title={t('operators.rates.title')} hint={t('operators.rates.hint')}>
      <Card>
        <Loaded query={query}>
          {(rates) => (
            <>
              <Facts
                facts={RATES.map((name) => [
                  t(`operators.rates.${name}`),
                  format.percent(rates[name]),
                ])}
              />
              <Row>
                <ConfirmButton
                  look="primary"
                  label={t('operators.rates.change')}
                  title={t('operators.rates.change')}
                  confirmLabel={t('common.save')}
                  onConfirm={saveRates}
                >
                  {RATES.map((name) => (
                    <Field
                      key={name}
                      name={name}
                      label={`${t(`operators.rates.${name}`)} (%)`}
                      type="number"
                      min={0}
                      max={MAX_RATE * 100}
                      step={0.01}
                      defaultValue={fractionToBps(rates[name]) / 100}
                      required
                    />
                  ))}
                </ConfirmButton>
              </Row>
            </>
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
