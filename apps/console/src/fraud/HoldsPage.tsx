import { SECOND_MS } from '@voucher/core';
import type { Hold } from '@voucher/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { usePages } from '../api/queries';
import { Button, Card, Page, PagedTable, Row } from '../kit';
import { useFormat } from '../text/format';
import { RecordStatus } from './RecordStatus';

const STATES = ['waiting', 'kept', 'closed'] as const;

/** Someone may be standing at a stall, so a new hold must show up by itself. */
const LIVE = { refetchInterval: 5 * SECOND_MS };

export function HoldsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [state, setState] = useState<Hold['state']>('waiting');

  return (
    <Page title={t('fraud.title')} hint={t('fraud.hint')}>
      <Card>
        <Row>
          {STATES.map((option) => (
            <Button
              key={option}
              look={option === state ? 'primary' : undefined}
              aria-pressed={option === state}
              onClick={() => setState(option)}
            >
              {t(`fraud.states.${option}`)}
            </Button>
          ))}
        </Row>
        <PagedTable
          pages={usePages('GET /operator/holds', { query: { state } }, LIVE)}
          label={t(`fraud.states.${state}`)}
          emptyText={t(`fraud.none.${state}`)}
          rowKey={(hold) => hold.id}
          columns={[
            { header: t('common.time'), cell: (hold) => format.dateTime(hold.createdAt) },
            { header: t('fraud.user'), cell: (hold) => hold.user.name },
            {
              header: t('common.reason'),
              cell: (hold) => t(`fraud.rules.${hold.rule}`),
              kind: 'prose',
            },
            {
              header: t('common.amount'),
              cell: (hold) => format.won(hold.action.amount),
              kind: 'figure',
            },
            {
              header: t('common.status'),
              cell: (hold) => <RecordStatus status={hold.action.status} />,
            },
            {
              header: t('common.actions'),
              cell: ({ id, user }) => (
                <Link to={`/holds/${id}`} aria-label={t('fraud.openFor', { name: user.name })}>
                  {t('fraud.open')}
                </Link>
              ),
            },
          ]}
        />
      </Card>
    </Page>
  );
}
