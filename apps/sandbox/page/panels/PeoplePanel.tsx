import { formatPhone } from '@voucher/core';
import type { ReactElement } from 'react';
import { DEMO_OPERATOR, DEMO_PASSWORD, DEMO_PEOPLE, type DemoRole } from '../../src/demo/people';
import { useControl } from '../api';
import { Copyable, Panel } from '../kit';
import { useText } from '../language';
import type { Phone } from '../phone';

const TEXT = {
  ko: {
    title: '데모 계정',
    hint: '가입 없이 바로 써 볼 수 있는 가상의 인물이에요.',
    password: '간편 비밀번호',
    signIn: '로그인',
    operator: '운영자',
    roles: {
      shopper: '손님 · 잔액과 내역이 있어요',
      friend: '친구 · 선물을 받았어요',
      owner: '중앙떡집 사장님',
      staff: '중앙떡집 직원',
      applicant: '가맹점 심사를 기다려요',
    },
  },
  en: {
    title: 'Demo people',
    hint: 'Made-up people whom you can be at once, with no sign-up.',
    password: 'Their password',
    signIn: 'Sign in',
    operator: 'Operator',
    roles: {
      shopper: 'Shopper with a balance and history',
      friend: 'Friend who received a gift',
      owner: 'Owner of 중앙떡집',
      staff: 'Staff at 중앙떡집',
      applicant: 'Waiting for a shop to be approved',
    },
  },
};

export function PeoplePanel({ phone }: { phone: Phone }): ReactElement {
  const text = useText(TEXT);
  const signIn = useControl<{ role: DemoRole }, Parameters<Phone['signIn']>[0]>('POST /sign-in');

  return (
    <Panel title={text.title} hint={text.hint} error={signIn.error}>
      <ul className="rows">
        {(Object.keys(DEMO_PEOPLE) as DemoRole[]).map((role) => (
          <li key={role}>
            <div>
              <strong>{DEMO_PEOPLE[role].name}</strong> {formatPhone(DEMO_PEOPLE[role].phone)}
              <p className="hint">{text.roles[role]}</p>
            </div>
            <button
              aria-label={`${text.signIn}: ${DEMO_PEOPLE[role].name}`}
              disabled={signIn.isPending}
              onClick={() => signIn.mutate({ role }, { onSuccess: phone.signIn })}
            >
              {text.signIn}
            </button>
          </li>
        ))}
        <li>
          <strong>{text.password}</strong>
          <Copyable value={DEMO_PASSWORD} />
        </li>
        <li>
          <a href="/console/" target="_blank" rel="noreferrer">
            {text.operator}
          </a>
          <div className="choices">
            <Copyable value={DEMO_OPERATOR.username} />
            <Copyable value={DEMO_OPERATOR.password} />
          </div>
        </li>
      </ul>
    </Panel>
  );
}
