import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <p className="brand">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={32} height={32} />
      {t('common.product')}
    </p>
  );
}
