import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND_MS, type Language } from '@voucher/core';
import type { GiftListDetail } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { fetchFile, saveFile } from '../api/client';
import { routeQuery } from '../api/queries';
import { Button, Card, ErrorText, Facts, Loaded, Notice, Page } from '../kit';
import { useFormat } from '../text/format';
import { DraftActions } from './DraftActions';
import { ListRows } from './ListRows';
import { ListStatus } from './ListStatus';

export function GiftListPage(): ReactNode {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useQuery({
    ...routeQuery('GET /operator/gift-lists/:id', { params: { id } }),
    refetchInterval: ({ state }) => state.data?.status === 'Sending' && SECOND_MS,
  });
  return (
    <Page title={query.data?.occasion ?? t('companyGifts.title')} hint={query.data?.fileName}>
      <Loaded query={query}>
        {(list) => (
          <>
            <Summary list={list} />
            {/* A new status regroups the rows, so they are read afresh. */}
            <ListRows key={list.status} list={list} actions={<ResultsButton list={list} />} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Summary({ list }: { list: GiftListDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { company, status, sentCount, giftCount } = list;
  const companyLink = <Link to={`/companies/${company.id}`}>{company.name}</Link>;
  const statusBadge = <ListStatus list={list} />;
  return (
    <Card>
      <Facts
        facts={[
          [t('companyGifts.companyName'), companyLink],
          [t('common.status'), statusBadge],
          [t('companyGifts.gifts'), format.number(giftCount)],
          [t('companyGifts.total'), format.won(list.amount)],
          [t('companyGifts.budget'), format.won(company.budget)],
        ]}
      />
      {status === 'Draft' && <DraftActions list={list} />}
      {status === 'Sending' && (
        <>
          <progress
            aria-label={t('companyGifts.status.Sending')}
            value={sentCount}
            max={giftCount}
          />
          <Notice tone="info">{t('companyGifts.progress', { sentCount, giftCount })}</Notice>
        </>
      )}
      {status === 'Sent' && <Notice tone="success">{t('companyGifts.finished')}</Notice>}
    </Card>
  );
}

function ResultsButton({ list }: { list: GiftListDetail }): ReactNode {
  const { t, i18n } = useTranslation();
  const download = useMutation({
    mutationFn: () =>
      fetchFile('GET /operator/gift-lists/:id/results', {
        params: { id: list.id },
        query: { language: i18n.language as Language },
      }),
    onSuccess: (file) => saveFile(file, `${list.company.name} ${list.occasion}.csv`),
  });
  return (
    <>
      <ErrorText error={download.error} />
      <Button busy={download.isPending} onClick={() => download.mutate()}>
        {t('companyGifts.download')}
      </Button>
    </>
  );
}
