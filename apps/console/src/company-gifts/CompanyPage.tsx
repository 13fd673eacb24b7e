import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { routeQuery, usePages } from '../api/queries';
import { Card, Loaded, Page, PagedTable } from '../kit';
import { useFormat } from '../text/format';
import { BudgetCard } from './BudgetCard';
import { ListStatus } from './ListStatus';
import { UploadCard } from './UploadCard';

export function CompanyPage(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useQuery(routeQuery('GET /operator/companies/:id', { params: { id } }));
  return (
    <Page title={query.data?.name ?? t('companyGifts.title')}>
      <Loaded query={query}>
        {(company) => (
          <>
            <BudgetCard company={company} />
            <UploadCard companyId={id} occasions={company.occasions} />
            <Lists companyId={id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Lists({ companyId }: { companyId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('companyGifts.lists')}>
      <PagedTable
        pages={usePages('GET /operator/companies/:id/gift-lists', {
          params: { id: companyId },
          query: {},
        })}
        label={t('companyGifts.lists')}
        emptyText={t('companyGifts.noLists')}
        rowKey={(list) => list.id}
        columns={[
          {
            header: t('companyGifts.file'),
            cell: (list) => <Link to={`/companies/lists/${list.id}`}>{list.fileName}</Link>,
            kind: 'prose',
          },
          { header: t('companyGifts.occasion'), cell: (list) => list.occasion, kind: 'prose' },
          { header: t('common.time'), cell: (list) => format.dateTime(list.createdAt) },
          { header: t('common.status'), cell: (list) => <ListStatus list={list} /> },
          {
            header: t('companyGifts.gifts'),
            cell: (list) => format.number(list.giftCount),
            kind: 'figure',
          },
          { header: t('common.amount'), cell: (list) => format.won(list.amount), kind: 'figure' },
        ]}
      />
    </Card>
  );
}
