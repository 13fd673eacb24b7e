import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/me';
import { ConfirmSheet, ListRow } from '@/components';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: signOut });

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="danger"
        title={t('settings.signOut.label')}
        chevron={false}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        title={t('settings.signOut.title')}
        body={t('settings.signOut.body')}
        confirmLabel={t('settings.signOut.label')}
        danger
        busy={isPending}
        onConfirm={mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
