import { DAY_MS, HOUR_MS, KOREA, MINUTE_MS, SECOND_MS } from '@voucher/core';
import type { ReactElement } from 'react';
import { useControl, useLive } from '../api';
import { Panel } from '../kit';
import { useText } from '../language';

const STEPS_MS = [30 * MINUTE_MS, HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS];

const TEXT = {
  ko: {
    title: '시계',
    hint: '시간을 앞으로 돌리면 잠금이 풀리고, 취소 기한과 선물이 만료돼요. 되돌릴 수는 없어요.',
    locale: 'ko-KR',
    steps: ['+30분', '+1시간', '+1일', '+7일', '+30일'],
  },
  en: {
    title: 'Clock',
    hint: 'Move time on to end a lock, close a cancel window or expire a gift. It never goes back.',
    locale: 'en-GB',
    steps: ['+30 min', '+1 hour', '+1 day', '+7 days', '+30 days'],
  },
};

export function ClockPanel(): ReactElement {
  const text = useText(TEXT);
  const now = useLive<{ now: string }>('/clock').data?.now;
  const advance = useControl<{ advanceSeconds: number }>('POST /clock');
  const format = { dateStyle: 'full', timeStyle: 'short', timeZone: KOREA } as const;

  return (
    <Panel title={text.title} hint={text.hint} error={advance.error}>
      <time className="figure" dateTime={now}>
        {now && `${new Date(now).toLocaleString(text.locale, format)} KST`}
      </time>
      <div className="choices">
        {STEPS_MS.map((stepMs, index) => (
          <button
            key={stepMs}
            disabled={advance.isPending}
            onClick={() => advance.mutate({ advanceSeconds: stepMs / SECOND_MS })}
          >
            {text.steps[index]}
          </button>
        ))}
      </div>
    </Panel>
  );
}
