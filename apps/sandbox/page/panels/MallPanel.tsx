import type { ReactElement } from 'react';
import type { DemoMall } from '../../src/mall';
import { useLive } from '../api';
import { Panel } from '../kit';
import { useText } from '../language';
import type { Phone } from '../phone';

const TEXT = {
  ko: {
    title: '데모 온라인몰',
    hint: '앱 홈의 온라인몰에서도 열 수 있어요. 상품을 고르면 앱이 결제를 이어받아요.',
    open: '앱에서 열기',
  },
  en: {
    title: 'Demo mall',
    hint: 'Also under Malls on Home. Pick a product, and the app takes over the payment.',
    open: 'Open in the app',
  },
};

export function MallPanel({ phone }: { phone: Phone }): ReactElement {
  const text = useText(TEXT);
  const malls = useLive<{ items: DemoMall[] }>('/malls').data?.items ?? [];
  return (
    <Panel title={text.title} hint={text.hint}>
      <ul className="rows">
        {malls.map(({ id, name }) => (
          <li key={id}>
            {name}
            <button onClick={() => phone.open(`/malls/${id}`)}>{text.open}</button>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
