import { formatMerchantCode } from '@voucher/core';
import type { IssuedKey } from '@voucher/core/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { usePages } from '../api/queries';
import { Badge, Card, ConfirmButton, Field, Notice, Page, PagedTable, type Typed } from '../kit';
import { useFormat } from '../text/format';
import { AddressField, MallActions } from './MallActions';

export function MallsPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [issued, setIssued] = useState<IssuedKey>();

  async function add(typed: Typed): Promise<void> {
    const body = { merchantCode: typed('merchantCode'), mallUrl: typed('mallUrl') };
    setIssued(await call('POST /operator/malls', { body }));
  }

  return (
    <Page
      title={t('malls.title')}
      hint={t('malls.hint')}
      actions={
        <ConfirmButton
          look="primary"
          label={t('malls.add')}
          title={t('malls.add')}
          confirmLabel={t('common.save')}
          onConfirm={add}
        >
          <Field label={t('merchants.code')} name="merchantCode" inputMode="numeric" required />
          <AddressField />
        </ConfirmButton>
      }
    >
      {issued && (
        <Card>
          <Notice tone="warning">{t('malls.keyOnce', { name: issued.name })}</Notice>
          <Field
            label={t('malls.key')}
            name="key"
            value={issued.key}
            readOnly
            onFocus={({ target }) => target.select()}
          />
        </Card>
      )}
      <Card>
        <PagedTable
          pages={usePages('GET /operator/malls')}
          label={t('malls.title')}
          emptyText={t('malls.none')}
          rowKey={(mall) => mall.id}
          columns={[
            {
              header: t('merchants.name'),
              kind: 'prose',
              cell: ({ name, merchantCode, status }) => (
                <>
                  {name}{' '}
                  {status !== 'Approved' && (
                    <Badge tone="danger">{t(`merchants.status.${status}`)}</Badge>
                  )}
                  <small>{formatMerchantCode(merchantCode)}</small>
                </>
              ),
            },
            {
              header: t('malls.address'),
              kind: 'prose',
              cell: ({ mallUrl, keyIssuedAt }) => (
                <>
                  {mallUrl}
                  <small>{`${t('malls.keyIssuedAt')}: ${format.dateTime(keyIssuedAt)}`}</small>
                </>
              ),
            },
            {
              header: t('common.actions'),
              cell: (mall) => <MallActions mall={mall} onKey={setIssued} />,
            },
          ]}
        />
      </Card>
    </Page>
  );
}
