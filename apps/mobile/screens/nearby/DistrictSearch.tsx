import { useQuery } from '@tanstack/react-query';
import { searchDistricts } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { districtsQuery } from '@/api/nearby';
import { Card, EmptyState, ListRow, QueryView, TextField } from '@/components';

export function DistrictSearch({ onPick }: { onPick(district: string): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const districts = useQuery(districtsQuery);

  return (
    <>
      <TextField
        label={t('nearby.districts.search')}
        placeholder={t('nearby.districts.example')}
        enterKeyHint="search"
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}
      />
      <QueryView query={districts}>
        {({ items }) => {
          const names = searchDistricts(items, typed).map(
            ({ province, district }) => `${province} ${district}`,
          );
          return names.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title={t('nearby.districts.none')}
              body={t('nearby.districts.noneBody')}
            />
          ) : (
            <Card flush>
              {names.map((name) => (
                <ListRow key={name} title={name} onPress={() => onPick(name)} />
              ))}
            </Card>
          );
        }}
      </QueryView>
    </>
  );
}
