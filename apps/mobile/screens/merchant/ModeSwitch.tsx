import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components';
import { useMode } from '@/stores/mode';
import { useMyMerchants } from './useMyMerchants';

/** Home's way into Merchant Mode: one row for each approved shop that the user owns or works at. */
export function ModeSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workplaces = useMyMerchants().data?.workplaces ?? [];
  const merchantId = useMode((mode) => mode.merchantId);
  const resumeId = workplaces.find(({ id }) => id === merchantId)?.id;

  // A stallholder whose app was closed in Merchant Mode starts there again.
  useEffect(() => {
    if (resumeId && navigation.isFocused()) navigation.navigate('MerchantHome', { id: resumeId });
  }, [navigation, resumeId]);

  if (workplaces.length === 0) return null;
  return (
    <Card flush>
      {workplaces.map(({ id, name, role }) => (
        <ListRow
          key={id}
          icon="storefront"
          title={t('merchant.mode.toMerchant')}
          subtitle={`${name} · ${t(`merchant.roles.${role}`)}`}
          onPress={() => navigation.navigate('MerchantHome', { id })}
        />
      ))}
    </Card>
  );
}
