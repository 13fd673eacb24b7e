import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goToTab } from '@/app/navigation';
import { EmptyState, Screen } from '@/components';
import { useDeviceTrust } from '@/hooks/useDeviceTrust';

/** Wraps every money screen, so that a deep link meets the launch check as a tap does. */
export function MoneyGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isTrusted = useDeviceTrust();
  if (isTrusted === undefined) return null;
  if (isTrusted) return children;
  return (
    <Screen title={t('authMethods.untrusted.screen')}>
      <EmptyState
        icon="shield-half-outline"
        tone="danger"
        title={t('authMethods.untrusted.title')}
        body={t('authMethods.untrusted.body')}
        action={{ label: t('common.goHome'), onPress: () => goToTab('Home') }}
      />
    </Screen>
  );
}
