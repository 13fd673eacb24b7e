import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useMyMerchants } from './useMyMerchants';

export function MerchantSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useMyMerchants().data?.application?.status;
  return (
    <ListRow
      icon="storefront-outline"
      title={t('merchant.application.title')}
      value={status && t(`merchant.application.status.${status}`)}
      onPress={() => navigation.navigate('MerchantApplication')}
    />
  );
}
