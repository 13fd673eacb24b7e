import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMerchantChange } from '@/api/merchants';
import { Button, ConfirmSheet } from '@/components';
import { errorText } from '@/locales/errorText';

interface RemoveButtonProps {
  label: string;
  accessibilityLabel: string;
  question: string;
  consequence: string;
  remove: () => Promise<void>;
}

/** Takes a row off its list, after asking. */
export function RemoveButton({
  question,
  consequence,
  remove,
  ...button
}: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const removal = useMerchantChange(remove, () => setAsking(false));
  return (
    <>
      <Button
        variant="secondary"
        compact
        {...button}
        onPress={() => {
          removal.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        open={isAsking}
        danger
        title={question}
        body={consequence}
        confirmLabel={button.label}
        busy={removal.isPending}
        error={removal.error && errorText(t, removal.error)}
        onConfirm={() => removal.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
