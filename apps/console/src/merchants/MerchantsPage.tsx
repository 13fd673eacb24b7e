import { formatBizRegNo, formatMerchantCode, fullAddress } from '@voucher/core';
import type { Merchant } from '@voucher/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { Badge, Card, Field, Form, Page, PagedTable, Select, type Tone, type Typed } from '../kit';
import { useFormat } from '../text/format';
import { RefuseButton, RestoreButton } from './Decisions';

type Status = Merchant['status'];

const TONES: Record<Status, Tone> = {
  Approved: 'success',
  Suspended: 'danger',
  Pending: 'warning',
  Rejected: 'neutral',
};

export function MerchantsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState<{ search?: string; status?: Status }>({});
  const find = async (typed: Typed): Promise<void> =>
    setQuery({ search: typed('search'), status: (typed('status') as Status) || undefined });

  return (
    <Page title={t('merchants.title')}>
      <Card>
        <Form inline submitLabel={t('merchants.find')} onSubmit={find}>
          <Field label={t('merchants.search')} name="search" type="search" />
          <Select label={t('common.status')} name="status">
            <option value="">{t('merchants.all')}</option>
            {(Object.keys(TONES) as Status[]).map((status) => (
              <option key={status} value={status}>
                {t(`merchants.status.${status}`)}
              </option>
            ))}
          </Select>
        </Form>
        <PagedTable
          pages={usePages('GET /operator/merchants', { query })}
          label={t('merchants.title')}
          emptyText={t('merchants.none')}
          rowKey={(merchant) => merchant.id}
          columns={[
            {
              header: t('merchants.name'),
              kind: 'prose',
              cell: (merchant) => (
                <>
                  {merchant.name}
                  <small>{fullAddress(merchant)}</small>
                </>
              ),
            },
            { header: t('merchants.bizRegNo'), cell: ({ bizRegNo }) => formatBizRegNo(bizRegNo) },
            {
              header: t('merchants.code'),
              cell: ({ merchantCode }) => formatMerchantCode(merchantCode),
            },
            {
              header: t('merchants.owner'),
              cell: ({ ownerName, ownerPhone }) => (
                <>
                  {ownerName}
                  <small>{format.phone(ownerPhone)}</small>
                </>
              ),
            },
            {
              header: t('common.status'),
              kind: 'prose',
              cell: ({ status, rejectReason, suspendReason }) => (
                <>
                  <Badge tone={TONES[status]}>{t(`merchants.status.${status}`)}</Badge>
                  <small>{rejectReason ?? suspendReason}</small>
                </>
              ),
            },
            {
              header: t('common.actions'),
              cell: (merchant) =>
                merchant.status === 'Approved' ? (
                  <RefuseButton merchant={merchant} decision="suspend" />
                ) : (
                  merchant.status === 'Suspended' && <RestoreButton merchant={merchant} />
                ),
            },
          ]}
        />
      </Card>
    </Page>
  );
}
