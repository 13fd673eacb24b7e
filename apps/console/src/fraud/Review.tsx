import type { Hold } from '@voucher/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { Checkbox, ConfirmButton, Field, Notice, Row } from '../kit';

/** What is left to decide about a hold, or what was decided. */
export function Review({ hold }: { hold: Hold }): ReactNode {
  const { t } = useTranslation();
  const { id, review, state, user } = hold;

  if (!review)
    return (
      <>
        {hold.action.status !== 'Held' && <Notice tone="warning">{t('fraud.overdue')}</Notice>}
        <Row>
          <DecisionButton hold={hold} decision="release" />
          <DecisionButton hold={hold} decision="reject" />
        </Row>
      </>
    );

  return (
    <>
      <Notice tone={state === 'kept' ? 'warning' : 'info'}>
        {t('fraud.decided', {
          operator: review.operatorName,
          at: review.reviewedAt,
          decision: t(`fraud.${review.decision}`),
        })}{' '}
        {state === 'kept' && t('fraud.stillHeld')}
        {review.note && <p>{review.note}</p>}
      </Notice>
      {state === 'kept' && (
        <Row>
          <ConfirmButton
            label={t('fraud.lift')}
            look="primary"
            title={t('fraud.liftTitle', { name: user.name })}
            onConfirm={(typed) =>
              call('POST /operator/holds/:id/lift', {
                params: { id },
                body: { note: typed('note') },
              })
            }
          >
            <NoteField />
          </ConfirmButton>
        </Row>
      )}
    </>
  );
}

function DecisionButton({
  hold: { id, rule, action },
  decision,
}: {
  hold: Hold;
  decision: 'release' | 'reject';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      label={t(`fraud.${decision}`)}
      look={decision === 'release' ? 'primary' : 'danger'}
      title={t(`fraud.${decision}Title`, { amount: action.amount })}
      onConfirm={(typed) =>
        call(`POST /operator/holds/:id/${decision}`, {
          params: { id },
          body: { keepHold: typed('keepHold') !== '', note: typed('note') },
        })
      }
    >
      <p>{t(action.status === 'Held' ? `fraud.${decision}Effect.${rule}` : 'fraud.overdue')}</p>
      <Checkbox label={t('fraud.keepHold')} name="keepHold" />
      <NoteField />
    </ConfirmButton>
  );
}

function NoteField(): ReactNode {
  const { t } = useTranslation();
  return <Field label={t('fraud.note')} hint={t('fraud.noteHint')} name="note" />;
}
