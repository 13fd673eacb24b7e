import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { useText } from './language';

const COPIED_MS = 1500;

export function Panel(props: {
  title: string;
  hint?: string;
  /** A failed call's error, shown under the contents. */
  error?: Error | null;
  children: ReactNode;
}): ReactElement {
  const id = useId();
  return (
    <section className="panel" aria-labelledby={id}>
      <header>
        <h2 id={id}>{props.title}</h2>
        {props.hint && <p className="hint">{props.hint}</p>}
      </header>
      {props.children}
      {props.error && (
        <p className="error" role="alert">
          {props.error.message}
        </p>
      )}
    </section>
  );
}

/** A number or a password that a click copies. */
export function Copyable({ value }: { value: string }): ReactElement {
  const text = useText({
    ko: { copy: '복사', copied: '복사했어요' },
    en: { copy: 'Copy', copied: 'Copied' },
  });
  const [isCopied, setCopied] = useState(false);

  async function copy(): Promise<void> {
    await navigator.clipboard.writeText(value);
    setCopied(true);
    setTimeout(() => setCopied(false), COPIED_MS);
  }

  return (
    <button type="button" className="copyable" title={text.copy} onClick={copy}>
      {value}
      <span role="status">{isCopied && text.copied}</span>
    </button>
  );
}
