import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  title: string;
  hint?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ title, children, ...heading }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <title>{`${title} · ${t('common.product')}`}</title>
      <Heading {...heading}>
        <h1>{title}</h1>
      </Heading>
      {children}
    </>
  );
}

export function Card({ title, children, ...heading }: Partial<Props>): ReactNode {
  return (
    <section className="card">
      {title && (
        <Heading {...heading}>
          <h2>{title}</h2>
        </Heading>
      )}
      {children}
    </section>
  );
}

function Heading({ hint, actions, children }: Omit<Props, 'title'>): ReactNode {
  return (
    <div className="heading">
      <div>
        {children}
        {hint && <p className="hint">{hint}</p>}
      </div>
      {actions && <Row>{actions}</Row>}
    </div>
  );
}

/** Puts controls side by side, and wraps them. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return <div className="row">{children}</div>;
}

export function Facts({ facts }: { facts: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <dl className="facts">
      {facts.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
