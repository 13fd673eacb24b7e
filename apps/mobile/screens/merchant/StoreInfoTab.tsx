import { useNavigation } from '@react-navigation/native';
import { formatBizRegNo, formatStorePhone, fullAddress } from '@voucher/core';
import type { Merchant } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMerchantQuery } from '@/api/merchants';
import { Button, Card, OfflineBanner, QueryView, Text } from '@/components';
import { Promotions } from './Promotions';
import { TabPage } from './TabPage';

export function StoreInfoTab({ id }: { id: string }): ReactElement {
  const merchant = useMerchantQuery('GET /me/merchants/:id', id);
  return (
    <TabPage>
      <OfflineBanner query={merchant} />
      <QueryView query={merchant}>
        {(shop) => (
          <>
            <InfoCard shop={shop} />
            <Promotions id={id} />
          </>
        )}
      </QueryView>
    </TabPage>
  );
}

/** Each value stands under its label, since most of them run to more than a few words. */
function InfoCard({ shop }: { shop: Merchant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    [t('merchant.application.bizRegNo'), formatBizRegNo(shop.bizRegNo)],
    [t('merchant.application.fullAddress'), fullAddress(shop)],
    [t('merchant.info.hours'), shop.hours],
    [t('merchant.info.phone'), formatStorePhone(shop.phone)],
    [t('merchant.info.description'), shop.description],
  ];
  return (
    <Card>
      {facts.map(([label, value]) => (
        <View key={label} accessible>
          <Text variant="tag" color="secondary">
            {label}
          </Text>
          <Text color={value ? 'text' : 'faint'}>{value || t('merchant.info.blank')}</Text>
        </View>
      ))}
      <Button
        variant="secondary"
        compact
        label={t('merchant.info.edit')}
        onPress={() => navigation.navigate('EditStoreInfo', { id: shop.id })}
      />
    </Card>
  );
}
