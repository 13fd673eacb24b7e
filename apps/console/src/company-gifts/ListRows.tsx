import { rowOutcomeText, type Language } from '@voucher/core';
import type { GiftListDetail, RowGroup } from '@voucher/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { Badge, Button, Card, PagedTable, Row, type Tone } from '../kit';
import { useFormat } from '../text/format';

const TONES: Record<RowGroup, Tone> = {
  problem: 'danger',
  ready: 'info',
  queued: 'info',
  claimed: 'success',
  waiting: 'warning',
  returned: 'danger',
  alreadyGifted: 'neutral',
};

export function ListRows({
  list,
  actions,
}: {
  list: GiftListDetail;
  actions: ReactNode;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [group, setGroup] = useState<RowGroup>();
  const groups = (Object.keys(TONES) as RowGroup[]).filter((name) => list.rowCounts[name] > 0);

  return (
    <Card title={t('companyGifts.rows')} actions={actions}>
      <Row>
        {[undefined, ...groups].map((name) => (
          <Button
            key={name ?? 'all'}
            look={name === group ? 'primary' : 'secondary'}
            aria-pressed={name === group}
            onClick={() => setGroup(name)}
          >
            {t(`companyGifts.groups.${name ?? 'all'}`)}{' '}
            {name && format.number(list.rowCounts[name])}
          </Button>
        ))}
      </Row>
      <PagedTable
        pages={usePages('GET /operator/gift-lists/:id/rows', {
          params: { id: list.id },
          query: { group },
        })}
        label={t('companyGifts.rows')}
        emptyText={t('companyGifts.noRows')}
        rowKey={({ row }) => row}
        columns={[
          { header: t('companyGifts.row'), cell: ({ row }) => row, kind: 'figure' },
          { header: t('common.name'), cell: ({ name }) => name },
          { header: t('common.phone'), cell: ({ phone }) => format.phone(phone) },
          {
            header: t('common.amount'),
            cell: ({ amount, typedAmount }) => (amount === null ? typedAmount : format.won(amount)),
            kind: 'figure',
          },
          { header: t('companyGifts.message'), cell: ({ message }) => message, kind: 'prose' },
          {
            header: t('common.status'),
            cell: (row) => (
              <Badge tone={TONES[row.group]}>
                {rowOutcomeText(row, i18n.language as Language)}
              </Badge>
            ),
            kind: 'prose',
          },
        ]}
      />
    </Card>
  );
}
