import { useId, type ComponentProps, type ReactNode } from 'react';

interface Labelling {
  label: string;
  hint?: string;
}

interface FrameProps extends Labelling {
  children: (ids: { id: string; 'aria-describedby'?: string }) => ReactNode;
}

function Frame({ label, hint, children }: FrameProps): ReactNode {
  const id = useId();
  const hintId = hint ? `${id}-hint` : undefined;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-describedby': hintId })}
      {hint && (
        <p id={hintId} className="hint">
          {hint}
        </p>
      )}
    </div>
  );
}

export function Field({ label, hint, ...input }: Labelling & ComponentProps<'input'>): ReactNode {
  return (
    <Frame {...{ label, hint }}>{(ids) => <input autoComplete="off" {...ids} {...input} />}</Frame>
  );
}

export function TextArea({
  label,
  hint,
  ...area
}: Labelling & ComponentProps<'textarea'>): ReactNode {
  return <Frame {...{ label, hint }}>{(ids) => <textarea rows={3} {...ids} {...area} />}</Frame>;
}

export function Select({
  label,
  hint,
  ...select
}: Labelling & ComponentProps<'select'>): ReactNode {
  return <Frame {...{ label, hint }}>{(ids) => <select {...ids} {...select} />}</Frame>;
}

export function Checkbox({
  label,
  ...input
}: { label: string } & ComponentProps<'input'>): ReactNode {
  return (
    <label className="checkbox">
      <input type="checkbox" {...input} />
      {label}
    </label>
  );
}
