import { useMutation } from '@tanstack/react-query';
import type { FormEvent, ReactNode } from 'react';
import { Button, type ButtonLook } from './Button';
import { ErrorText } from './ErrorText';
import { Notice } from './Notice';
import { Row } from './Page';

/** Gives what was typed into the field of that name; '' for a checkbox that is not ticked. */
export type Typed = (name: string) => string;

interface Props {
  submitLabel: string;
  look?: ButtonLook;
  onSubmit: (typed: Typed, data: FormData) => Promise<unknown>;
  /** Shown once it has gone through. */
  doneText?: string;
  /** Stands beside the submit button. */
  otherButton?: ReactNode;
  /** Puts the fields and the button on one line, as for a search. */
  inline?: boolean;
  children?: ReactNode;
}

/** Sends its fields, shows any refusal without losing what was typed, and refreshes the page's data. */
export function Form(props: Props): ReactNode {
  const {
    submitLabel,
    look = 'primary',
    onSubmit,
    doneText,
    otherButton,
    inline,
    children,
  } = props;
  const sending = useMutation({
    mutationFn: (data: FormData) => onSubmit((name) => String(data.get(name) ?? ''), data),
  });

  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    sending.mutate(new FormData(event.currentTarget));
  }

  return (
    <form className={inline ? 'row inline' : 'stack'} onSubmit={submit}>
      {children}
      <ErrorText error={sending.error} />
      {sending.isSuccess && doneText && <Notice tone="success">{doneText}</Notice>}
      <Row>
        {otherButton}
        <Button type="submit" look={look} busy={sending.isPending}>
          {submitLabel}
        </Button>
      </Row>
    </form>
  );
}
