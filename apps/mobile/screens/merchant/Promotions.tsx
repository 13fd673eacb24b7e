import { useNavigation } from '@react-navigation/native';
import type { Promotion } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useMerchantQuery } from '@/api/merchants';
import { Button, Card, ListRow, QueryView, Section, Text } from '@/components';
import { benefitText, lastDayText } from './promotionText';
import { RemoveButton } from './RemoveButton';

export function Promotions({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('merchant.promotions.title')}>
      <QueryView query={useMerchantQuery('GET /me/merchants/:id/promotions', id)}>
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
  );
}

function PromotionRow({ promotion }: { promotion: Promotion }): ReactElement {
  const { t } = useTranslation();
  const { title } = promotion;
  const params = { id: promotion.merchantId, promotionId: promotion.id };
  return (
    <ListRow
      title={title}
      subtitle={`${benefitText(t, promotion)} · ${lastDayText(t, promotion)}`}
      value={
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
