import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@voucher/core';
import type { Settlement, SettlementRun } from '@voucher/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { routeQuery, usePages } from '../api/queries';
import { Badge, Card, ConfirmButton, Facts, Loaded, Notice, Page, PagedTable } from '../kit';
import { useFormat } from '../text/format';

/** Payouts reach the bank a moment after a run. */
const POLL_MS = 3 * SECOND_MS;

export function SettlementsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('settlements.title')}>
      <Due />
      <History />
    </Page>
  );
}

function Due(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const due = useQuery(routeQuery('GET /operator/settlements/due'));
  const [run, setRun] = useState<SettlementRun>();
  return (
    <Card
      title={t('settlements.due')}
      hint={t('settlements.dueHint')}
      actions={
        <ConfirmButton
          look="primary"
          label={t('settlements.run')}
          title={t('settlements.runTitle')}
          disabled={!due.data?.paymentCount}
          onConfirm={async () => setRun(await call('POST /operator/settlement-runs'))}
        >
          <p>{t('settlements.runBody', { grossSales: due.data?.grossSales ?? 0 })}</p>
        </ConfirmButton>
      }
    >
      <Loaded query={due}>
        {({ merchantCount, paymentCount, grossSales }) => (
          <Facts
            facts={[
              [t('settlements.merchants'), format.number(merchantCount)],
              [t('settlements.payments'), format.number(paymentCount)],
              [t('settlements.gross'), format.won(grossSales)],
            ]}
          />
        )}
      </Loaded>
      {run && <Notice tone="success">{t('settlements.done', { ...run })}</Notice>}
    </Card>
  );
}

function History(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const status = ({ status, needsAccount }: Settlement): ReactNode =>
    needsAccount ? (
      <Badge tone="danger">{t('settlements.needsAccount')}</Badge>
    ) : (
      <Badge tone={status === 'Paid' ? 'success' : 'warning'}>
        {t(`settlements.status.${status}`)}
      </Badge>
    );

  return (
    <Card title={t('settlements.history')}>
      <PagedTable
        pages={usePages('GET /operator/settlements', { query: {} }, { refetchInterval: POLL_MS })}
        label={t('settlements.history')}
        emptyText={t('settlements.none')}
        rowKey={(settlement) => settlement.id}
        columns={[
          { header: t('merchants.name'), kind: 'prose', cell: (row) => row.merchantName },
          {
            header: t('settlements.period'),
            cell: (row) =>
              [...new Set([row.periodStart, row.periodEnd])].map(format.date).join(' ~ '),
          },
          {
            header: t('settlements.payments'),
            kind: 'figure',
            cell: (row) => format.number(row.paymentCount),
          },
          {
            header: t('settlements.gross'),
            kind: 'figure',
            cell: (row) => format.won(row.grossSales),
          },
          { header: t('settlements.fees'), kind: 'figure', cell: (row) => format.won(row.fees) },
          { header: t('settlements.net'), kind: 'figure', cell: (row) => format.won(row.netPaid) },
          { header: t('common.status'), cell: status },
        ]}
      />
    </Card>
  );
}
