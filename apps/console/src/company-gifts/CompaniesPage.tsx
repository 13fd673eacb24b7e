import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { call } from '../api/client';
import { usePages } from '../api/queries';
import { Card, ConfirmButton, Field, Page, PagedTable, type Typed } from '../kit';
import { useFormat } from '../text/format';

export function CompaniesPage(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigate = useNavigate();

  async function add(typed: Typed): Promise<void> {
    const { id } = await call('POST /operator/companies', { body: { name: typed('name') } });
    await navigate(`/companies/${id}`);
  }

  return (
    <Page
      title={t('companyGifts.title')}
      hint={t('companyGifts.hint')}
      actions={
        <ConfirmButton
          look="primary"
          label={t('companyGifts.addCompany')}
          title={t('companyGifts.addCompany')}
          confirmLabel={t('common.save')}
          onConfirm={add}
        >
          <Field
            label={t('companyGifts.companyName')}
            hint={t('companyGifts.companyNameHint')}
            name="name"
            required
          />
        </ConfirmButton>
      }
    >
      <Card>
        <PagedTable
          pages={usePages('GET /operator/companies')}
          label={t('companyGifts.title')}
          emptyText={t('companyGifts.noCompanies')}
          rowKey={(company) => company.id}
          columns={[
            {
              header: t('companyGifts.companyName'),
              cell: (company) => <Link to={`/companies/${company.id}`}>{company.name}</Link>,
              kind: 'prose',
            },
            { header: t('companyGifts.recorded'), cell: (row) => format.date(row.createdAt) },
            {
              header: t('companyGifts.bought'),
              cell: (company) => format.won(company.bought),
              kind: 'figure',
            },
            {
              header: t('companyGifts.budget'),
              cell: (company) => format.won(company.budget),
              kind: 'figure',
            },
          ]}
        />
      </Card>
    </Page>
  );
}
