import type { ComponentProps, ReactNode } from 'react';

export type ButtonLook = 'primary' | 'secondary' | 'danger';

interface Props extends ComponentProps<'button'> {
  look?: ButtonLook;
  busy?: boolean;
}

export function Button({ look = 'secondary', busy, disabled, ...button }: Props): ReactNode {
  return (
    <button
      type="button"
      className={`button ${look}`}
      disabled={disabled || busy}
      aria-busy={busy}
      {...button}
    />
  );
}
