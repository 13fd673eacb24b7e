import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { errorText } from '@/locales/errorText';

interface SaveButtonProps {
  label: string;
  change: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** A form's main button, under the reason why its last try failed. */
export function SaveButton({ label, change, onPress }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <>
      {change.error && <Banner tone="danger" body={errorText(t, change.error)} />}
      <Button
        label={label}
        busy={change.isPending}
        disabledReason={isOnline ? null : t('common.offline.needsConnection')}
        onPress={onPress}
      />
    </>
  );
}
