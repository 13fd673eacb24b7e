import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonLook } from './Button';
import { Form, type Typed } from './Form';

interface Props {
  label: string;
  look?: ButtonLook;
  disabled?: boolean;
  /** The dialog's question. */
  title: string;
  /** The same as `label`, unless given. */
  confirmLabel?: string;
  onConfirm: (typed: Typed) => Promise<unknown>;
  /** The dialog's text and fields. They start afresh each time that it opens. */
  children?: ReactNode;
}

/** A button that asks first. The dialog closes on success, and stays open with a refusal. */
export function ConfirmButton(props: Props): ReactNode {
  const { label, look, disabled, title, confirmLabel = label, onConfirm, children } = props;
  const { t } = useTranslation();
  const dialog = useRef<HTMLDialogElement>(null);
  const [isOpen, setOpen] = useState(false);
  const titleId = useId();

  useEffect(() => {
    if (isOpen) dialog.current?.showModal();
  }, [isOpen]);

  async function confirm(typed: Typed): Promise<void> {
    await onConfirm(typed);
    dialog.current?.close();
  }

  return (
    <>
      <Button look={look} disabled={disabled} aria-haspopup="dialog" onClick={() => setOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <dialog ref={dialog} aria-labelledby={titleId} onClose={() => setOpen(false)}>
          <h2 id={titleId}>{title}</h2>
          <Form
            submitLabel={confirmLabel}
            look={look === 'danger' ? 'danger' : 'primary'}
            onSubmit={confirm}
            otherButton={
              <Button onClick={() => dialog.current?.close()}>{t('common.cancel')}</Button>
            }
          >
            {children}
          </Form>
        </dialog>
      )}
    </>
  );
}
