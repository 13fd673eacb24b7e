import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen } from '@/components';
import { location } from '@/services/location';
import { usePermission } from '@/services/usePermission';
import { DistrictSearch } from './DistrictSearch';
import { MerchantList } from './MerchantList';

type Place = 'here' | 'choosing' | { district: string };

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const [place, setPlace] = useState<Place>('here');
  const { state, allow } = usePermission('location');
  const isLocating = state === 'granted' && place === 'here';
  const position = useQuery({
    queryKey: ['position'],
    queryFn: location.current,
    enabled: isLocating,
    subscribed: useIsFocused(),
    staleTime: MINUTE_MS,
    networkMode: 'always',
  });

  const search = typeof place === 'object' ? place : isLocating && position.data;
  if (search) return <MerchantList place={search} onChangePlace={() => setPlace('choosing')} />;

  function findMe(): void {
    setPlace('here');
    void (state === 'granted' ? position.refetch() : allow());
  }

  return (
    <Screen title={t('nearby.title')}>
      {state === 'blocked' ? (
        <Banner
          icon="location"
          body={t('nearby.location.blocked')}
          action={{ label: t('common.openSettings'), onPress: findMe }}
        />
      ) : isLocating && position.data === null && !position.isFetching ? (
        <Banner
          tone="warning"
          icon="location"
          body={t('nearby.location.noFix')}
          action={{ label: t('common.retry'), onPress: findMe }}
        />
      ) : (
        state !== 'unavailable' && (
          <Button
            variant="secondary"
            icon="locate"
            label={t(isLocating ? 'nearby.location.finding' : 'nearby.location.use')}
            busy={isLocating}
            onPress={findMe}
          />
        )
      )}
      <DistrictSearch onPick={(district) => setPlace({ district })} />
    </Screen>
  );
}
