import type { MoneyCall, RouteInput, RouteName, RouteReply } from '@voucher/core/api';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import type { Summary } from '@/stores/authPrompt';
import { startMoneyAction, useMoneyActionStore } from '@/stores/moneyAction';
import type { MoneyRequest, ResultScreen } from '@/stores/savedMoneyAction';
import { useDeviceTrust } from './useDeviceTrust';
import { useOnline } from './useOnline';

type MoneyRoute = {
  [Name in RouteName]: RouteInput<Name> extends { body: { idempotencyKey: string; auth: object } }
    ? Name
    : never;
}[RouteName];

/** The hook adds the key and the confirmation. */
type MoneyInput<Name extends MoneyRoute> = {
  [Part in keyof RouteInput<Name>]: Omit<
    RouteInput<Name>[Part],
    Exclude<keyof MoneyCall, 'expectedAmount'>
  >;
};

export interface MoneyActionStatus {
  /** The key of the text that says why nothing can be sent now. */
  obstacle: 'authMethods.untrusted.title' | 'common.offline.moneyDisabled' | null;
  /** An earlier action's outcome is still open, and its sheet was closed. */
  isUnfinished: boolean;
  busy: boolean;
}

export interface MoneyAction<Name extends MoneyRoute> extends MoneyActionStatus {
  /** What the server stored. A held action has one too, with the status Held. */
  record: RouteReply<Name> | undefined;
  start(input: MoneyInput<Name>, summary: Summary): void;
  /** The last request again under a new key, for a record that came back failed. */
  retry(): void;
  reset(): void;
}

/**
 * Runs a money call: key, auth prompt, send, repeat, cache refresh. The app-wide sheet shows every
 * outcome but a record. `resultScreen` shows the record if the calling screen is gone by then.
 */
export function useMoneyAction<Name extends MoneyRoute>(
  route: Name,
  resultScreen: ResultScreen,
  onRecord?: (record: RouteReply<Name>) => void,
): MoneyAction<Name> {
  const { t } = useTranslation();
  const [record, setRecord] = useState<RouteReply<Name>>();
  const lastRequest = useRef<MoneyRequest>(null);
  const receive = useRef<typeof onRecord>(undefined);
  useEffect(() => {
    receive.current = (arrived) => {
      setRecord(arrived);
      onRecord?.(arrived);
    };
    return () => {
      receive.current = undefined;
    };
  }, [onRecord]);

  const status = useMoneyActionStatus();

  function run(request: MoneyRequest | null): void {
    if (!request) return;
    if (status.obstacle) return showToast(t(status.obstacle), 'danger');
    lastRequest.current = request;
    startMoneyAction(request, (arrived) => {
      const deliver = receive.current;
      deliver?.(arrived as RouteReply<Name>);
      return deliver !== undefined;
    });
  }

  return {
    ...status,
    record,
    start: (input, summary) =>
      run({ route, input: input as MoneyRequest['input'], summary, resultScreen }),
    retry: () => run(lastRequest.current),
    reset: () => setRecord(undefined),
  };
}

export function useMoneyActionStatus(): MoneyActionStatus {
  const isOnline = useOnline();
  const isTrusted = useDeviceTrust();
  const isUnfinished = useMoneyActionStore((state) => state.isPutOff);
  const busy = useMoneyActionStore(
    ({ userId, run, isPutOff }) => !userId || (run !== null && !isPutOff),
  );

  if (isTrusted === false) return { obstacle: 'authMethods.untrusted.title', isUnfinished, busy };
  return { obstacle: isOnline ? null : 'common.offline.moneyDisabled', isUnfinished, busy };
}
