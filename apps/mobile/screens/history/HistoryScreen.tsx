import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHistory, type HistoryFilter } from '@/api/history';
import { EmptyState, PagedList, Pills, Screen } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { HistoryRow } from './HistoryRow';
import { MonthPicker } from './MonthPicker';

const TYPES = [undefined, 'TopUp', 'Payment', 'Gift', 'Refund'] as const;
const PLACES = [undefined, 'Online', 'Offline'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const history = useHistory(filter);
  const hasPlaces = (type: HistoryFilter['type']): boolean =>
    type === undefined || type === 'Payment';

  const filters = (
    <View>
      <Pills
        scroll
        label={t('history.type')}
        options={TYPES.map((value) => ({ value, label: t(`history.types.${value ?? 'All'}`) }))}
        value={filter.type}
        onChange={(type) =>
          setFilter({ ...filter, type, place: hasPlaces(type) ? filter.place : undefined })
        }
      />
      {hasPlaces(filter.type) && (
        <Pills
          scroll
          soft
          label={t('history.place')}
          options={PLACES.map((value) => ({ value, label: t(`history.places.${value ?? 'Any'}`) }))}
          value={filter.place}
          onChange={(place) => setFilter({ ...filter, place })}
        />
      )}
    </View>
  );

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="search-outline"
      title={t('history.noMatch.title')}
      body={t('history.noMatch.body')}
      action={{
        label: t('history.noMatch.action'),
        variant: 'secondary',
        onPress: () => setFilter({}),
      }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('history.empty.title')}
      body={t('history.empty.body')}
      action={{ label: t('history.empty.action'), onPress: () => navigation.navigate('TopUp') }}
    />
  );

  return (
    <Screen
      title={t('history.title')}
      scroll={false}
      headerRight={
        <MonthPicker month={filter.month} onChange={(month) => setFilter({ ...filter, month })} />
      }
    >
      <PagedList
        query={history}
        header={filters}
        empty={empty}
        groupBy={({ createdAt }) => format.fullDay(createdAt)}
        renderItem={(item) => <HistoryRow item={item} />}
      />
    </Screen>
  );
}
