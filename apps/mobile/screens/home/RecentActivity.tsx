import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '@/api/history';
import { goToTab } from '@/app/navigation';
import { Card, EmptyState, QueryView, Section } from '@/components';
import { HistoryRow } from '@/screens/history/HistoryRow';

const ROW_COUNT = 5;

export function RecentActivity(): ReactElement {
  const { t } = useTranslation();
  const history = useHistory();
  const items = history.data?.pages[0]?.items.slice(0, ROW_COUNT) ?? [];
  const seeAll = { label: t('common.seeAll'), onPress: () => goToTab('History') };

  return (
    <Section title={t('home.recent')} action={items.length > 0 ? seeAll : undefined}>
      <QueryView query={history}>
        {() => (
          <Card flush>
            {items.map((item) => (
              <HistoryRow key={item.id} item={item} withDay />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon="receipt-outline"
                title={t('history.empty.title')}
                body={t('history.empty.body')}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
