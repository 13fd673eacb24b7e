import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components';
import type { MoneyActionStatus } from '@/hooks/useMoneyAction';
import { UnfinishedActionBanner } from './UnfinishedActionBanner';

/** The button that starts a money action. When none can start, it says why. */
export function MoneyButton({
  action,
  ...button
}: ButtonProps & { action: MoneyActionStatus }): ReactElement {
  const { t } = useTranslation();
  const { obstacle, busy, isUnfinished } = action;
  return (
    <>
      <UnfinishedActionBanner />
      <Button
        {...button}
        busy={busy || button.busy}
        disabled={isUnfinished || button.disabled}
        disabledReason={obstacle ? t(obstacle) : button.disabledReason}
      />
    </>
  );
}
