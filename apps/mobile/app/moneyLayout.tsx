import type { ReactElement } from 'react';
import { MoneyGate } from '@/screens/confirmation/MoneyGate';

export function moneyLayout({ children }: { children: ReactElement }): ReactElement {
  return <MoneyGate>{children}</MoneyGate>;
}
