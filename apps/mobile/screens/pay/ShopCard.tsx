import type { Payee } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, StatusBadge, Text } from '@/components';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { space } from '@/theme';

export function ShopCard({ shop }: { shop: Payee }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card style={styles.card}>
      {!isNarrow && <IconTile name="storefront-outline" size={48} />}
      <View style={styles.texts}>
        <Text variant="title" heading={2}>
          {shop.name}
        </Text>
        <Text variant="caption" color="faint">
          {shop.address}
        </Text>
        {shop.promotions.map(({ id, title, benefitType, value }) => (
          <StatusBadge
            key={id}
            tone="success"
            label={`${t(`pay.price.${benefitType}`, { value })} · ${title}`}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: space.xs },
});
