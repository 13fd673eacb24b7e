import { LANGUAGES } from '@voucher/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, ChoiceRow, ListRow, Sheet } from '@/components';
import { chooseLanguage, useLanguage } from '@/stores/language';
import { usePreferences } from '@/stores/preferences';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const chosen = usePreferences((state) => state.language);
  const [isOpen, setOpen] = useState(false);
  const title = t('settings.language');

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={title}
        value={t(`settings.languages.${language}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={title}>
        <ChoiceGroup label={title}>
          {(['device', ...LANGUAGES] as const).map((choice) => (
            <ChoiceRow
              key={choice}
              title={t(`settings.languages.${choice}`)}
              selected={choice === chosen}
              onPress={() => {
                setOpen(false);
                void chooseLanguage(choice);
              }}
            />
          ))}
        </ChoiceGroup>
      </Sheet>
    </>
  );
}
