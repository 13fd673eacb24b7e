import { useQuery } from '@tanstack/react-query';
import { formatMerchantCode } from '@voucher/core';
import QRCode from 'qrcode';
import { useState, type ReactElement } from 'react';
import type { ListedShop } from '../../src/demo/shops';
import { useLive } from '../api';
import { Copyable, Panel } from '../kit';
import { useText } from '../language';
import type { Phone } from '../phone';

const TEXT = {
  ko: {
    title: '데모 가게',
    hint: 'QR을 찍거나, 앱의 QR 결제에서 가맹점 번호를 입력해요.',
    promotion: '할인 중',
    pay: '앱에서 결제하기',
    qr: (name: string) => `${name} QR 코드`,
  },
  en: {
    title: 'Demo shops',
    hint: 'Scan the QR, or type the code under Pay QR in the app.',
    promotion: 'Promotion',
    pay: 'Pay in the app',
    qr: (name: string) => `QR code of ${name}`,
  },
};

function Stall({ shop, phone }: { shop: ListedShop; phone: Phone }): ReactElement {
  const text = useText(TEXT);
  const picture = useQuery({
    queryKey: ['qr', shop.qrCode],
    queryFn: () => QRCode.toDataURL(shop.qrCode, { margin: 3, scale: 8 }),
  });

  return (
    <div className="stall">
      <img src={picture.data} alt={text.qr(shop.name)} width={184} height={184} />
      <div>
        <h3>{shop.name}</h3>
        <p className="hint">
          {shop.province} {shop.district}{' '}
          {shop.hasPromotion && <span className="tag success">{text.promotion}</span>}
        </p>
        <Copyable value={formatMerchantCode(shop.merchantCode)} />
        <button className="primary" onClick={() => phone.open(`/pay/${shop.merchantCode}`)}>
          {text.pay}
        </button>
      </div>
    </div>
  );
}

export function ShopsPanel({ phone }: { phone: Phone }): ReactElement {
  const text = useText(TEXT);
  const shops = useLive<{ items: ListedShop[] }>('/merchants').data?.items ?? [];
  const [chosenCode, choose] = useState<string>();
  const chosen = shops.find((shop) => shop.merchantCode === chosenCode) ?? shops[0];

  return (
    <Panel title={text.title} hint={text.hint}>
      {chosen && <Stall shop={chosen} phone={phone} />}
      <div className="choices">
        {shops.map((shop) => (
          <button
            key={shop.merchantCode}
            aria-pressed={shop === chosen}
            onClick={() => choose(shop.merchantCode)}
          >
            {shop.name.replace(' (데모)', '')}
            {shop.hasPromotion && (
              <span className="tag success" role="img" aria-label={text.promotion}>
                %
              </span>
            )}
          </button>
        ))}
      </div>
    </Panel>
  );
}
