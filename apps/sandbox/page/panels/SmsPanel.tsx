import { formatPhone } from '@voucher/core';
import type { ReactElement } from 'react';
import type { ReceivedSms } from '../../src/stand-ins/sms';
import { useLive } from '../api';
import { Copyable, Panel } from '../kit';
import { useText } from '../language';

const SHOWN = 20;

const TEXT = {
  ko: {
    title: '문자함',
    hint: '모든 번호로 보낸 문자가 여기에 와요. 실제로 발송되지는 않아요.',
    empty: '아직 문자가 없어요. 앱에서 인증번호를 요청해 보세요.',
  },
  en: {
    title: 'SMS inbox',
    hint: 'Messages to every number arrive here. None is really sent.',
    empty: 'No messages yet. Ask for a sign-in code in the app.',
  },
};

export function SmsPanel(): ReactElement {
  const text = useText(TEXT);
  const messages = useLive<{ items: ReceivedSms[] }>('/sms').data?.items ?? [];

  return (
    <Panel title={text.title} hint={text.hint}>
      <div className="inbox" role="log" aria-label={text.title} tabIndex={0}>
        {messages.length === 0 && <p className="empty">{text.empty}</p>}
        {messages.slice(0, SHOWN).map((message) => (
          <article key={message.messageId} className="bubble">
            <div>
              <strong>{formatPhone(message.phone)}</strong>
              <p>{message.text}</p>
            </div>
            {message.code && <Copyable value={message.code} />}
          </article>
        ))}
      </div>
    </Panel>
  );
}
