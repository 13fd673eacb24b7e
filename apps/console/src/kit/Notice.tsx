import type { ReactNode } from 'react';

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

interface Props {
  tone: Tone;
  children: ReactNode;
}

export function Notice({ tone, children }: Props): ReactNode {
  return (
    <div className={`notice ${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      {children}
    </div>
  );
}

export function Badge({ tone, children }: Props): ReactNode {
  return <span className={`badge ${tone}`}>{children}</span>;
}
