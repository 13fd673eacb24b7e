import type { ReactElement } from 'react';
import { MoneyGate } from '@/screens/authMethods/MoneyGate';

export function moneyLayout({ children }: { children: ReactElement }): ReactElement {
  return <MoneyGate>{children}</MoneyGate>;
}
