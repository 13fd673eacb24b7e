import { CATEGORY_NAMES, MERCHANT_CATEGORIES, type MerchantCategory } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMerchants } from '@/api/nearby';
import { Button, EmptyState, PagedList, Pills, Screen, Text } from '@/components';
import type { Position } from '@/services/location';
import { MapView } from '@/services/MapView';
import { useLanguage } from '@/stores/language';
import { colors, radius, space } from '@/theme';
import { MerchantRow, MerchantSheet } from './Merchant';

/** A far-off shop would shrink the map until the near ones cannot be told apart. */
const PINNED_SHOPS = 20;
const WALK_METRES = 3000;

interface MerchantListProps {
  place: Position | { district: string };
  onChangePlace(): void;
}

export function MerchantList({ place, onChangePlace }: MerchantListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [category, setCategory] = useState<MerchantCategory>();
  const [selectedId, select] = useState<string>();
  const query = useMerchants({ ...place, category });

  const shops = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const selected = shops.find(({ id }) => id === selectedId);
  const reachMetres = (shops[0]?.distanceMetres ?? 0) + WALK_METRES;
  const pins = shops
    .flatMap(({ id, name, lat, lng, distanceMetres }) =>
      lat === null || lng === null || (distanceMetres ?? 0) > reachMetres
        ? []
        : [{ id, name, lat, lng }],
    )
    .slice(0, PINNED_SHOPS);

  const header = (
    <>
      <View style={styles.place}>
        <Text variant="title" heading={2}>
          {'district' in place ? place.district : t('nearby.here')}
        </Text>
        <Button compact variant="secondary" label={t('nearby.change')} onPress={onChangePlace} />
      </View>
      <Pills
        scroll
        label={t('nearby.category')}
        value={category}
        onChange={setCategory}
        options={[
          { value: undefined, label: t('nearby.all') },
          ...MERCHANT_CATEGORIES.map((value) => ({
            value,
            label: CATEGORY_NAMES[value][language],
          })),
        ]}
      />
      {pins.length > 0 && (
        <MapView
          label={t('nearby.map')}
          pins={pins}
          here={'lat' in place ? place : undefined}
          selectedId={selectedId}
          onSelect={select}
          style={styles.map}
        />
      )}
    </>
  );

  return (
    <Screen title={t('nearby.title')} scroll={false}>
      <PagedList
        query={query}
        header={header}
        renderItem={(shop) => <MerchantRow shop={shop} onPress={() => select(shop.id)} />}
        empty={
          <EmptyState
            icon="storefront-outline"
            title={t('nearby.empty.title')}
            body={t('nearby.empty.body')}
          />
        }
      />
      {selected && <MerchantSheet shop={selected} onClose={() => select(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  map: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
