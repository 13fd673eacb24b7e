import type { ReactElement } from 'react';
import type { ReceivedPush } from '../../src/push';
import { useLive } from '../api';
import { Panel } from '../kit';
import { useText } from '../language';

const SHOWN = 5;

const TEXT = {
  ko: { title: '푸시 알림', hint: '샌드박스는 푸시를 휴대폰으로 보내지 않고 여기에 보여 줘요.' },
  en: { title: 'Push', hint: 'The sandbox shows each push here, and delivers none to a phone.' },
};

/** Hidden until a push is sent, since only a real phone registers a token. */
export function PushPanel(): ReactElement | null {
  const text = useText(TEXT);
  const pushes = useLive<{ items: ReceivedPush[] }>('/push').data?.items ?? [];
  if (pushes.length === 0) return null;
  return (
    <Panel title={text.title} hint={text.hint}>
      {pushes.slice(0, SHOWN).map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong> {body}
        </p>
      ))}
    </Panel>
  );
}
