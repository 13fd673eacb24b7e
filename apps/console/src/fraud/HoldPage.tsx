import { useQuery } from '@tanstack/react-query';
import type { Hold } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { routeQuery, usePages } from '../api/queries';
import { Card, Facts, Loaded, Page, PagedTable } from '../kit';
import { useFormat } from '../text/format';
import { RecordStatus } from './RecordStatus';
import { Review } from './Review';

export function HoldPage(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useQuery(routeQuery('GET /operator/holds/:id', { params: { id } }));

  return (
    <Page
      title={query.data ? t('fraud.holdOf', { name: query.data.user.name }) : t('fraud.title')}
      actions={<Link to="/holds">{t('fraud.backToQueue')}</Link>}
    >
      <Loaded query={query}>
        {(hold) => (
          <>
            <HeldAction hold={hold} />
            <Activity holdId={hold.id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function HeldAction({ hold }: { hold: Hold }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, user } = hold;
  return (
    <Card title={t(`fraud.rules.${hold.rule}`)}>
      <Facts
        facts={[
          [t('common.time'), format.dateTime(hold.createdAt)],
          [t('common.amount'), format.won(action.amount)],
          [t('fraud.counterparty'), action.counterparty],
          [t('common.status'), <RecordStatus key="status" status={action.status} />],
          [t('fraud.userPhone'), format.phone(user.phone)],
          [t('fraud.joined'), format.date(user.createdAt)],
          [t('fraud.balance'), format.won(user.balance)],
        ]}
      />
      <Review hold={hold} />
    </Card>
  );
}

function Activity({ holdId }: { holdId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('fraud.activity')}>
      <PagedTable
        pages={usePages('GET /operator/holds/:id/activity', { params: { id: holdId }, query: {} })}
        label={t('fraud.activity')}
        emptyText={t('fraud.noActivity')}
        rowKey={(item) => item.id}
        columns={[
          { header: t('common.time'), cell: (item) => format.dateTime(item.createdAt) },
          { header: t('fraud.kind'), cell: (item) => t(`fraud.kinds.${item.kind}`) },
          { header: t('fraud.counterparty'), cell: (item) => item.counterparty, kind: 'prose' },
          { header: t('common.amount'), cell: (item) => format.won(item.amount), kind: 'figure' },
          { header: t('common.status'), cell: (item) => <RecordStatus status={item.status} /> },
        ]}
      />
    </Card>
  );
}
