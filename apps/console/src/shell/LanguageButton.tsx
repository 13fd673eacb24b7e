import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../kit';
import { chooseLanguage } from '../text';

export function LanguageButton(): ReactNode {
  const { t, i18n } = useTranslation();
  const other = i18n.language === 'ko' ? 'en' : 'ko';
  return (
    <Button lang={other} onClick={() => chooseLanguage(other)}>
      {t('common.otherLanguage')}
    </Button>
  );
}
