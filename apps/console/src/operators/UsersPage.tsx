import { formatPhone, readPhone } from '@voucher/core';
import type { FoundUser } from '@voucher/core/api';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { usePages } from '../api/queries';
import { Badge, Card, ConfirmButton, Field, Form, Page, PagedTable, type Typed } from '../kit';
import { useFormat } from '../text/format';

export function UsersPage(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Page title={t('operators.users.title')} hint={t('operators.users.hint')}>
      <Card>
        <Form
          inline
          submitLabel={t('operators.users.find')}
          onSubmit={async (typed) => setSearch(typed('search').trim())}
        >
          <Field label={t('operators.users.search')} name="search" type="search" required />
        </Form>
        {search && <FoundUsers search={search} onCorrected={(user) => setSearch(user.phone)} />}
      </Card>
    </Page>
  );
}

type OnCorrected = (user: FoundUser) => void;

function FoundUsers({
  search,
  onCorrected,
}: {
  search: string;
  onCorrected: OnCorrected;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedTable
      pages={usePages('GET /operator/users', { query: { search } })}
      label={t('operators.users.title')}
      emptyText={t('operators.users.none')}
      rowKey={(user) => user.id}
      columns={[
        {
          header: t('common.name'),
          cell: (user) => (
            <>
              {user.name}{' '}
              {user.fdsHold && <Badge tone="warning">{t('operators.users.held')}</Badge>}
            </>
          ),
        },
        { header: t('common.phone'), cell: (user) => format.phone(user.phone) },
        {
          header: t('operators.users.birthDate'),
          cell: ({ birthDate }) => birthDate && format.date(birthDate),
        },
        { header: t('operators.users.joined'), cell: (user) => format.date(user.createdAt) },
        {
          header: t('operators.users.balance'),
          cell: (user) => format.won(user.balance),
          kind: 'figure',
        },
        {
          header: t('common.actions'),
          cell: (user) => <CorrectButton user={user} onCorrected={onCorrected} />,
        },
      ]}
    />
  );
}

function CorrectButton({
  user,
  onCorrected,
}: {
  user: FoundUser;
  onCorrected: OnCorrected;
}): ReactNode {
  const { t } = useTranslation();

  function checkPhone({ target }: ChangeEvent<HTMLInputElement>): void {
    const { problem } = readPhone(target.value);
    target.setCustomValidity(problem ? t(`common.phoneProblems.${problem}`) : '');
  }

  async function correct(typed: Typed): Promise<void> {
    const body = { name: typed('name'), phone: typed('phone'), reason: typed('reason') };
    onCorrected(await call('PATCH /operator/users/:id', { params: { id: user.id }, body }));
  }

  return (
    <ConfirmButton
      label={t('operators.users.correct')}
      title={t('operators.users.correctTitle', { name: user.name })}
      confirmLabel={t('common.save')}
      onConfirm={correct}
    >
      <Field label={t('common.name')} name="name" defaultValue={user.name} required />
      <Field
        label={t('common.phone')}
        hint={t('operators.users.phoneHint')}
        name="phone"
        type="tel"
        defaultValue={formatPhone(user.phone)}
        onChange={checkPhone}
        required
      />
      <Field
        label={t('common.reason')}
        hint={t('operators.users.reasonHint')}
        name="reason"
        required
      />
    </ConfirmButton>
  );
}
