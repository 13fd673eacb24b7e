import { useNavigation } from '@react-navigation/native';
import { formatBizRegNo, fullAddress } from '@voucher/core';
import type { Promotion } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useMerchantQuery } from '@/api/merchants';
import {
  Button,
  Card,
  DetailRows,
  ListRow,
  OfflineBanner,
  QueryView,
  Section,
  Text,
} from '@/components';
import { RemoveButton } from './RemoveButton';
import { TabPage } from './TabPage';

export function StoreInfoTab({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const merchant = useMerchantQuery('GET /me/merchants/:id', id);
  const promotions = useMerchantQuery('GET /me/merchants/:id/promotions', id);

  return (
    <TabPage>
      <OfflineBanner query={merchant} />
      <QueryView query={merchant}>
        {(shop) => (
          <Card>
            <DetailRows
              rows={[
                { label: t('merchant.application.bizRegNo'), value: formatBizRegNo(shop.bizRegNo) },
                { label: t('merchant.application.fullAddress'), value: fullAddress(shop) },
                ...(['hours', 'phone', 'description'] as const).map((name) => ({
                  label: t(`merchant.info.${name}`),
                  value: shop[name] || t('merchant.info.blank'),
                  color: shop[name] ? undefined : ('faint' as const),
                })),
              ]}
            />
            <Button
              variant="secondary"
              compact
              label={t('merchant.info.edit')}
              onPress={() => navigation.navigate('EditStoreInfo', { id })}
            />
          </Card>
        )}
      </QueryView>
      <Section title={t('merchant.promotions.title')}>
        <QueryView query={promotions}>
          {({ items }) =>
            items.length === 0 ? (
              <Text color="secondary">{t('merchant.promotions.empty')}</Text>
            ) : (
              <Card flush>
                {items.map((promotion) => (
                  <PromotionRow key={promotion.id} promotion={promotion} />
                ))}
              </Card>
            )
          }
        </QueryView>
        <Button
          variant="secondary"
          icon="add"
          label={t('merchant.promotions.add')}
          onPress={() => navigation.navigate('AddPromotion', { id })}
        />
      </Section>
    </TabPage>
  );
}

function PromotionRow({ promotion }: { promotion: Promotion }): ReactElement {
  const { t } = useTranslation();
  const { title, benefitType, value } = promotion;
  const params = { id: promotion.merchantId, promotionId: promotion.id };
  // One that ends at midnight runs through the day before.
  const day = Date.parse(promotion.endsAt) - 1;
  return (
    <ListRow
      title={title}
      subtitle={`${t(`merchant.promotions.benefit.${benefitType}`, { value })} · ${t('merchant.promotions.until', { day })}`}
      trailing={
        <RemoveButton
          label={t('merchant.promotions.end')}
          accessibilityLabel={t('merchant.promotions.endLabel', { title })}
          question={t('merchant.promotions.endTitle')}
          consequence={t('merchant.promotions.endBody')}
          remove={() => call('DELETE /me/merchants/:id/promotions/:promotionId', { params })}
        />
      }
    />
  );
}
