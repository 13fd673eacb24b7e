import type { ReactNode } from 'react';

export function MoneyGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
