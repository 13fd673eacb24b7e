import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';

export function LockNotice({ lockedUntil }: { lockedUntil: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="lock-closed"
      title={t('authMethods.prompt.locked')}
      body={t('signIn.refusals.AUTH_LOCKED', { lockedUntil })}
    />
  );
}
