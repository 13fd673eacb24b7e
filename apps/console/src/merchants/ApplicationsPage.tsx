import { CATEGORY_NAMES, formatBizRegNo, fullAddress, type Language } from '@voucher/core';
import type { ReviewedMerchant } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { Button, Card, Facts, Loaded, Page } from '../kit';
import { useFormat } from '../text/format';
import { ApproveButton, RefuseButton } from './Decisions';
import { Licence } from './Licence';

export function ApplicationsPage(): ReactNode {
  const { t } = useTranslation();
  const pages = usePages('GET /operator/merchants', { query: { status: 'Pending' } });
  return (
    <Page title={t('merchants.applications')} hint={t('merchants.applicationsHint')}>
      <Loaded query={pages}>
        {(applications) =>
          applications.length === 0 ? (
            <Card>
              <p className="empty">{t('merchants.noApplications')}</p>
            </Card>
          ) : (
            applications.map((merchant) => <Application key={merchant.id} merchant={merchant} />)
          )
        }
      </Loaded>
      {pages.hasNextPage && (
        <Button busy={pages.isFetchingNextPage} onClick={() => pages.fetchNextPage()}>
          {t('common.more')}
        </Button>
      )}
    </Page>
  );
}

function Application({ merchant }: { merchant: ReviewedMerchant }): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  return (
    <Card
      title={merchant.name}
      actions={
        <>
          <RefuseButton merchant={merchant} decision="reject" />
          <ApproveButton merchant={merchant} />
        </>
      }
    >
      <Facts
        facts={[
          [t('merchants.bizRegNo'), formatBizRegNo(merchant.bizRegNo)],
          [t('merchants.owner'), merchant.ownerName],
          [t('common.phone'), format.phone(merchant.ownerPhone)],
          [t('merchants.category'), CATEGORY_NAMES[merchant.category][i18n.language as Language]],
          [t('merchants.address'), fullAddress(merchant)],
          [t('merchants.appliedAt'), format.dateTime(merchant.createdAt)],
        ]}
      />
      <Licence merchant={merchant} />
    </Card>
  );
}
