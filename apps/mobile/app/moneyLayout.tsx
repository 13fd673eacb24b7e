import type { ReactElement } from 'react';
import { HeaderFirst } from '@/components/HeaderFirst';
import { MoneyGate } from '@/screens/confirmation/MoneyGate';

export function moneyLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <MoneyGate>
      <HeaderFirst>{children}</HeaderFirst>
    </MoneyGate>
  );
}
