import { useNavigation } from '@react-navigation/native';
import type { TopUp } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopUpUses } from '@/api/topUps';
import { Button, Card, ListRow, QueryView, Section, StatusBadge, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';

const KINDS = {
  payment: { icon: 'storefront-outline', screen: 'PaymentDetail' },
  gift: { icon: 'gift-outline', screen: 'GiftDetail' },
} as const;

export function UsesList({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useTopUpUses(topUp);

  return (
    <Section title={t('topUps.uses.title')}>
      <QueryView query={query}>
        {({ pages }) => (
          <Card flush>
            {pages
              .flatMap(({ items }) => items)
              .map(({ id, kind, counterparty, amount, reserved, createdAt }) => (
                <ListRow
                  key={id}
                  icon={KINDS[kind].icon}
                  title={counterparty}
                  subtitle={format.dayTime(createdAt)}
                  value={<Text variant="label">{format.won(amount)}</Text>}
                  chevron={false}
                  onPress={() => navigation.navigate(KINDS[kind].screen, { id })}
                >
                  {reserved && <StatusBadge tone="warning" label={t('topUps.uses.reserved')} />}
                </ListRow>
              ))}
            {query.hasNextPage && (
              <Button
                variant="quiet"
                compact
                label={t(query.isFetchNextPageError ? 'common.retry' : 'topUps.uses.more')}
                busy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
