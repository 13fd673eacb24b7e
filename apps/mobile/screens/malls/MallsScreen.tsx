import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mallsQuery } from '@/api/malls';
import type { ScreenProps } from '@/app/routes';
import { EmptyState, ListRow, PagedList, Screen, Text } from '@/components';

export function MallsScreen({ navigation }: ScreenProps<'Malls'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('malls.title')} scroll={false}>
      <PagedList
        query={useInfiniteQuery(mallsQuery)}
        header={<Text color="secondary">{t('malls.hint')}</Text>}
        empty={
          <EmptyState
            icon="bag-handle-outline"
            title={t('malls.empty')}
            body={t('malls.emptyBody')}
          />
        }
        renderItem={({ id, name, description }) => (
          <ListRow
            icon="bag-handle-outline"
            title={name}
            subtitle={description}
            onPress={() => navigation.navigate('Mall', { mallId: id })}
          />
        )}
      />
    </Screen>
  );
}
