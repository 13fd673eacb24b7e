import {
  CATEGORY_NAMES,
  formatStorePhone,
  fullAddress,
  type MerchantCategory,
} from '@voucher/core';
import type { NearbyMerchant } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  DetailRows,
  ListRow,
  Sheet,
  StatusBadge,
  Text,
  type IconName,
} from '@/components';
import { benefitText, lastDayText } from '@/screens/merchant/promotionText';
import { useLanguage } from '@/stores/language';

const ICONS: Record<MerchantCategory, IconName> = {
  produce: 'nutrition-outline',
  meat: 'flame-outline',
  seafood: 'fish-outline',
  restaurant: 'restaurant-outline',
  cafe: 'cafe-outline',
  grocery: 'basket-outline',
  clothing: 'shirt-outline',
  household: 'home-outline',
  other: 'storefront-outline',
};

/** No finer than a phone's position is known. */
function distanceText(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  return rounded < 1000 ? `${rounded}m` : `${(metres / 1000).toFixed(metres < 10_000 ? 1 : 0)}km`;
}

export function MerchantRow({
  shop,
  onPress,
}: {
  shop: NearbyMerchant;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const where = shop.distanceMetres === null ? shop.address : distanceText(shop.distanceMetres);
  return (
    <ListRow
      icon={ICONS[shop.category]}
      title={shop.name}
      subtitle={`${CATEGORY_NAMES[shop.category][language]} · ${where}`}
      onPress={onPress}
    >
      {shop.hours ? (
        <Text variant="caption" color="faint">
          {shop.hours}
        </Text>
      ) : null}
      {shop.promotions.map((promotion) => (
        <StatusBadge key={promotion.id} tone="success" label={benefitText(t, promotion)} />
      ))}
    </ListRow>
  );
}

export function MerchantSheet({
  shop,
  onClose,
}: {
  shop: NearbyMerchant;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = [
    [t('nearby.category'), CATEGORY_NAMES[shop.category][language]],
    [t('nearby.shop.address'), fullAddress(shop)],
    [
      t('nearby.shop.distance'),
      shop.distanceMetres === null ? '' : distanceText(shop.distanceMetres),
    ],
    [t('nearby.shop.hours'), shop.hours],
    [t('nearby.shop.phone'), formatStorePhone(shop.phone)],
  ] as const;
  return (
    <Sheet open title={shop.name} onClose={onClose}>
      {shop.description ? <Text color="secondary">{shop.description}</Text> : null}
      {shop.promotions.map((promotion) => (
        <Banner
          key={promotion.id}
          tone="success"
          icon="pricetag"
          title={benefitText(t, promotion)}
          body={`${promotion.title}\n${lastDayText(t, promotion)}`}
        />
      ))}
      <Card>
        <DetailRows
          rows={facts.filter(([, value]) => value).map(([label, value]) => ({ label, value }))}
        />
      </Card>
    </Sheet>
  );
}
