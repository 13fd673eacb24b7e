import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { usePages } from '../api/queries';
import { Button, Card, ErrorText, Notice, Page, PagedTable } from '../kit';
import { useFormat } from '../text/format';

export function BooksPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('operators.books.title')}>
      <Audit />
      <StuckTransfers />
    </Page>
  );
}

function Audit(): ReactNode {
  const { t } = useTranslation();
  const audit = useMutation({ mutationFn: () => call('POST /operator/audit') });
  const result = audit.data;
  return (
    <Card
      title={t('operators.books.audit')}
      hint={t('operators.books.auditHint')}
      actions={
        <Button look="primary" busy={audit.isPending} onClick={() => audit.mutate()}>
          {t('operators.books.runAudit')}
        </Button>
      }
    >
      <ErrorText error={audit.error} />
      {result && (
        <Notice tone={result.ok ? 'success' : 'danger'}>
          {t(`operators.books.${result.ok ? 'sound' : 'unsound'}`, { at: result.checkedAt })}
          {!result.ok && (
            <ul lang="en">
              {result.problems.map((problem) => (
                <li key={problem}>{problem}</li>
              ))}
            </ul>
          )}
        </Notice>
      )}
    </Card>
  );
}

function StuckTransfers(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('operators.books.stuck')} hint={t('operators.books.stuckHint')}>
      <PagedTable
        pages={usePages('GET /operator/stuck-transfers')}
        label={t('operators.books.stuck')}
        emptyText={t('operators.books.noneStuck')}
        rowKey={(transfer) => transfer.id}
        columns={[
          { header: t('common.time'), cell: (row) => format.dateTime(row.createdAt) },
          { header: t('operators.books.transferId'), cell: (row) => row.id },
          {
            header: t('operators.books.direction'),
            cell: (row) => t(`operators.books.${row.direction}`),
          },
          { header: t('common.amount'), cell: (row) => format.won(row.amount), kind: 'figure' },
          {
            header: t('operators.books.user'),
            cell: (row) => `${row.userName} ${format.phone(row.userPhone)}`,
            kind: 'prose',
          },
          {
            header: t('operators.books.account'),
            cell: (row) => `${row.bankCode} ${row.maskedNumber}`,
          },
          { header: t('operators.books.attempts'), cell: (row) => row.attempts, kind: 'figure' },
          { header: t('operators.books.nextTry'), cell: (row) => format.dateTime(row.nextTryAt) },
        ]}
      />
    </Card>
  );
}
