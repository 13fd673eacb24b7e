import type { LoggedAction } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { Card, Page, PagedTable } from '../kit';
import { useFormat } from '../text/format';

export function ActionLogPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const labels: Record<string, string> = t('operators.log.details', { returnObjects: true });

  function describe({ details }: LoggedAction): string {
    return Object.entries(details)
      .map(([key, value]) => {
        const shown = key === 'amount' ? format.won(Number(value)) : value;
        return `${labels[key] ?? key}: ${shown}`;
      })
      .join(' · ');
  }

  return (
    <Page title={t('operators.log.title')} hint={t('operators.log.hint')}>
      <Card>
        <PagedTable
          pages={usePages('GET /operator/actions')}
          label={t('operators.log.title')}
          emptyText={t('operators.log.none')}
          rowKey={(row) => row.id}
          columns={[
            { header: t('common.time'), cell: (row) => format.dateTime(row.createdAt) },
            { header: t('operators.log.operator'), cell: (row) => row.operator },
            {
              header: t('operators.log.action'),
              cell: (row) => t(`operators.log.actions.${row.action}`),
            },
            {
              header: t('operators.log.content'),
              kind: 'prose',
              cell: (row) => (
                <>
                  {describe(row)}
                  {row.subjectId && <small className="hint">{row.subjectId}</small>}
                </>
              ),
            },
          ]}
        />
      </Card>
    </Page>
  );
}
