import { RECENT_GIFT_DAYS } from '@voucher/core';
import type { GiftListDetail } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { call } from '../api/client';
import { Checkbox, ConfirmButton, Notice, Row } from '../kit';

/** What the operator should know before sending, and the buttons that send or discard. */
export function DraftActions({ list }: { list: GiftListDetail }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id, company, amount, giftCount, recentlyGifted, ignoredColumns } = list;
  const { problem, alreadyGifted } = list.rowCounts;
  const shortfall = amount - company.budget;

  async function discard(): Promise<void> {
    await call('DELETE /operator/gift-lists/:id', { params: { id } });
    await navigate(`/companies/${company.id}`);
  }

  function confirm(): Promise<unknown> {
    return call('POST /operator/gift-lists/:id/confirm', {
      params: { id },
      body: { expectedAmount: amount },
    });
  }

  const problemNotice = problem > 0 && (
    <Notice tone="warning">{t('companyGifts.problemNotice', { rows: problem })}</Notice>
  );

  return (
    <>
      {shortfall > 0 && (
        <Notice tone="danger">{t('companyGifts.refusals.OVER_BUDGET', { shortfall })}</Notice>
      )}
      {problemNotice}
      {recentlyGifted > 0 && (
        <Notice tone="warning">
          {t('companyGifts.recentNotice', { people: recentlyGifted, days: RECENT_GIFT_DAYS })}
        </Notice>
      )}
      {alreadyGifted > 0 && (
        <Notice tone="info">{t('companyGifts.alreadyNotice', { people: alreadyGifted })}</Notice>
      )}
      {ignoredColumns.length > 0 && (
        <Notice tone="neutral">
          {t('companyGifts.ignoredNotice', { columns: ignoredColumns.join(', ') })}
        </Notice>
      )}
      <Row>
        <ConfirmButton
          look="primary"
          disabled={giftCount === 0 || shortfall > 0}
          label={t('companyGifts.send')}
          title={t('companyGifts.sendTitle', { giftCount, amount })}
          onConfirm={confirm}
        >
          <p>{t('companyGifts.sendText', { company: company.name })}</p>
          {problemNotice}
          {recentlyGifted > 0 && (
            <Checkbox label={t('companyGifts.giftAgain', { people: recentlyGifted })} required />
          )}
        </ConfirmButton>
        <ConfirmButton
          look="danger"
          label={t('companyGifts.discard')}
          title={t('companyGifts.discardTitle')}
          onConfirm={discard}
        />
      </Row>
    </>
  );
}
