import type { ReactElement } from 'react';
import type { BankFault } from '../../src/stand-ins/faults';
import { OPENING_BALANCE_WON, SPECIAL_ACCOUNTS } from '../../src/stand-ins/special-accounts';
import { useControl, useLive } from '../api';
import { Copyable, Panel } from '../kit';
import { useText, useWon } from '../language';

const TEXT = {
  ko: {
    title: '은행',
    hint: (balance: string) =>
      `아무 계좌번호나 입력하면 ${balance}이 든 내 계좌가 열려요. 아래 번호만 예외예요.`,
    accounts: {
      someoneElses: '다른 사람의 계좌',
      empty: '잔액이 없는 계좌',
      closed: '해지된 계좌',
      missing: '없는 계좌',
    },
    next: '다음 이체에 문제 일으키기',
    faults: {
      decline: '거절',
      'drop-request': '요청 유실',
      'drop-reply': '응답 유실',
      delay: '응답 지연',
      'in-progress': '처리 중',
      unavailable: '은행 점검',
    },
  },
  en: {
    title: 'Bank',
    hint: (balance: string) =>
      `Any account number opens an account in your name with ${balance}, except these.`,
    accounts: {
      someoneElses: "Someone else's account",
      empty: 'An empty account',
      closed: 'A closed account',
      missing: 'No such account',
    },
    next: 'Make the next transfer go wrong',
    faults: {
      decline: 'Declined',
      'drop-request': 'Request lost',
      'drop-reply': 'Reply lost',
      delay: 'Slow reply',
      'in-progress': 'In progress',
      unavailable: 'Bank closed',
    },
  },
};

export function BankPanel(): ReactElement {
  const text = useText(TEXT);
  const won = useWon();
  const faults = useLive<{ items: BankFault[] }>('/bank/faults').data?.items;
  const waiting = faults?.find(({ operation }) => operation === 'transfer')?.mode;
  const setFault = useControl<Pick<BankFault, 'mode' | 'count'>>('POST /bank/faults');

  return (
    <Panel title={text.title} hint={text.hint(won(OPENING_BALANCE_WON))} error={setFault.error}>
      <ul className="rows">
        {(Object.keys(SPECIAL_ACCOUNTS) as (keyof typeof SPECIAL_ACCOUNTS)[]).map((kind) => (
          <li key={kind}>
            {text.accounts[kind]}
            <Copyable value={SPECIAL_ACCOUNTS[kind]} />
          </li>
        ))}
      </ul>
      <h3>{text.next}</h3>
      <div className="choices">
        {(Object.keys(text.faults) as BankFault['mode'][]).map((mode) => (
          <button
            key={mode}
            aria-pressed={mode === waiting}
            onClick={() => setFault.mutate({ mode, count: mode === waiting ? 0 : 1 })}
          >
            {text.faults[mode]}
          </button>
        ))}
      </div>
    </Panel>
  );
}
