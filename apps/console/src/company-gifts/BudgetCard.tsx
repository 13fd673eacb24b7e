import { MAX_AMOUNT_WON, readAmount } from '@voucher/core';
import type { RouteReply } from '@voucher/core/api';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { Card, ConfirmButton, Facts, Field, Table, type Typed } from '../kit';
import { useFormat } from '../text/format';

type CompanyDetail = RouteReply<'GET /operator/companies/:id'>;

export function BudgetCard({ company }: { company: CompanyDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  function add(typed: Typed): Promise<unknown> {
    return call('POST /operator/companies/:id/budget', {
      params: { id: company.id },
      body: { idempotencyKey: typed('key'), amount: Number(typed('amount')), note: typed('note') },
    });
  }

  return (
    <Card
      title={t('companyGifts.budgetTitle')}
      actions={
        <ConfirmButton
          label={t('companyGifts.addBudget')}
          title={t('companyGifts.addBudget')}
          confirmLabel={t('common.save')}
          onConfirm={add}
        >
          <BudgetFields />
        </ConfirmButton>
      }
    >
      <Facts
        facts={[
          [t('companyGifts.budget'), format.won(company.budget)],
          [t('companyGifts.bought'), format.won(company.bought)],
        ]}
      />
      <Table
        items={company.payments}
        label={t('companyGifts.payments')}
        emptyText={t('companyGifts.noPayments')}
        rowKey={(payment) => payment.id}
        columns={[
          { header: t('common.time'), cell: (payment) => format.dateTime(payment.createdAt) },
          { header: t('companyGifts.note'), cell: (payment) => payment.note, kind: 'prose' },
          { header: t('companyGifts.paid'), cell: (row) => format.won(row.amount), kind: 'figure' },
        ]}
      />
    </Card>
  );
}

/** One key for each opening of the dialog, so that a second click or a retry adds nothing. */
function BudgetFields(): ReactNode {
  const { t } = useTranslation();
  const [key] = useState(() => crypto.randomUUID());
  const [amount, setAmount] = useState<number>();

  function read({ target }: ChangeEvent<HTMLInputElement>): void {
    const reading = readAmount(target.value);
    setAmount(reading.amount);
    target.setCustomValidity(
      reading.problem ? t('companyGifts.badBudget', { max: MAX_AMOUNT_WON }) : '',
    );
  }

  return (
    <>
      <input type="hidden" name="key" value={key} />
      <input type="hidden" name="amount" value={amount ?? ''} />
      <Field
        label={t('companyGifts.paid')}
        hint={amount ? t('companyGifts.paidReadBack', { amount }) : t('companyGifts.paidHint')}
        inputMode="numeric"
        onChange={read}
        required
      />
      <Field label={t('companyGifts.note')} hint={t('companyGifts.noteHint')} name="note" />
    </>
  );
}
