import type { RefusalCode } from '@voucher/core';
import type { TFunction } from 'i18next';
import { isRefusal } from '@/api/errors';
import { goToTab, navigationRef } from '@/app/navigation';
import type { ButtonProps, IconName } from '@/components';
import { errorText } from '@/locales/errorText';
import {
  confirmUnseenAction,
  putOffMoneyAction,
  retryRefusedAction,
  retryUnknownAction,
} from '@/stores/moneyAction';
import type { MoneyActionRun, Phase } from '@/stores/MoneyActionRun';
import type { Tone } from '@/theme';

export interface Outcome {
  tone: Tone;
  icon: IconName;
  title: string;
  body: string;
  buttons: ButtonProps[];
  /** The figure that was confirmed no longer holds, and would mislead beside the new one. */
  hidesSummary?: boolean;
  /** What closing the sheet means. Without it, the sheet stays. */
  onClose?: () => void;
}

/** Sending the same request again cannot mend these. */
const FINAL_REFUSALS: RefusalCode[] = [
  'MONTHLY_LIMIT',
  'DAILY_GIFT_LIMIT',
  'RESET_LIMIT',
  'TOO_MANY_NAME_MISMATCHES',
  'GIFT_ALREADY_CLAIMED',
  'GIFT_ALREADY_RETURNED',
  'CANCEL_NOT_ALLOWED',
  'REFUND_NOT_ALLOWED',
];

function refused(
  t: TFunction,
  run: MoneyActionRun,
  error: unknown,
  cannotSend: string | null,
): Outcome {
  const close = (): Promise<void> => run.finish();
  const closeButton = { label: t('common.confirm'), onPress: close };
  const outcome = {
    tone: 'danger',
    icon: 'alert',
    title: t('authMethods.outcome.refused'),
    body: errorText(t, error),
    onClose: close,
  } as const;

  if (FINAL_REFUSALS.some((code) => isRefusal(error, code)))
    return { ...outcome, buttons: [closeButton] };
  if (isRefusal(error, 'AMOUNT_CHANGED'))
    return {
      ...outcome,
      tone: 'warning',
      icon: 'swap-vertical',
      title: t('common.amountChanged.title'),
      hidesSummary: true,
      buttons: [{ label: t('common.amountChanged.review'), onPress: close }],
    };
  if (isRefusal(error, 'UNDER_REVIEW'))
    return { ...outcome, tone: 'warning', icon: 'hourglass-outline', buttons: [closeButton] };
  if (isRefusal(error, 'INSUFFICIENT_BALANCE')) {
    const topUp = (): void => {
      void close();
      navigationRef.navigate('TopUp');
    };
    return { ...outcome, buttons: [{ label: t('pay.topUp'), onPress: topUp }] };
  }
  return {
    ...outcome,
    buttons: [
      { label: t('common.retry'), onPress: retryRefusedAction, disabledReason: cannotSend },
    ],
  };
}

function recorded(t: TFunction, run: MoneyActionRun, recordId: string): Outcome {
  const { resultScreen } = run.action;
  // The form behind the sheet closes too, so that the same thing is not sent twice.
  const showRecord = (): void => {
    void run.finish();
    goToTab('Home');
    if (resultScreen === 'Cards') navigationRef.navigate(resultScreen);
    else navigationRef.navigate(resultScreen, { id: recordId });
  };
  return {
    tone: 'info',
    icon: 'receipt-outline',
    title: t('authMethods.outcome.recorded'),
    body: t('authMethods.outcome.recordedBody'),
    buttons: [{ label: t('authMethods.outcome.seeResult'), onPress: showRecord }],
    onClose: showRecord,
  };
}

/** What the sheet says and offers in each phase. `cannotSend` is why nothing may be sent now. */
export function outcomeOf(
  t: TFunction,
  run: MoneyActionRun,
  phase: Phase,
  cannotSend: string | null,
): Outcome | null {
  switch (phase.name) {
    case 'checking':
      return {
        tone: 'info',
        icon: 'sync',
        title: t('authMethods.outcome.checking'),
        body: t('authMethods.outcome.neverTwice'),
        buttons: [
          { label: t('authMethods.prompt.checking'), busy: true, onPress: retryUnknownAction },
        ],
      };
    case 'unknown':
      return {
        tone: 'warning',
        icon: 'help',
        title: t('authMethods.outcome.unknown'),
        body: `${t('authMethods.outcome.unknownBody')} ${t('authMethods.outcome.neverTwice')}`,
        buttons: [
          { label: t('common.retry'), onPress: retryUnknownAction },
          { label: t('authMethods.outcome.later'), variant: 'quiet', onPress: putOffMoneyAction },
        ],
        onClose: putOffMoneyAction,
      };
    case 'unseen':
      return {
        tone: 'warning',
        icon: 'pause',
        title: t('authMethods.outcome.unseen'),
        body: [phase.error && errorText(t, phase.error), t('authMethods.outcome.unseenBody')]
          .filter(Boolean)
          .join(' '),
        buttons: [
          {
            label: t('authMethods.outcome.confirmAgain'),
            onPress: confirmUnseenAction,
            disabledReason: cannotSend,
          },
          {
            label: t('authMethods.outcome.discard'),
            variant: 'secondary',
            onPress: () => run.discard(),
          },
        ],
        onClose: putOffMoneyAction,
      };
    case 'refused':
      return refused(t, run, phase.error, cannotSend);
    case 'recorded':
      return recorded(t, run, phase.recordId);
    case 'confirming':
    case 'finished':
      return null;
  }
}
