import { formatWon, type Language } from '@voucher/core';

export const PRODUCTS = [
  { name: { ko: '노지 감귤 5kg', en: 'Tangerines, 5 kg' }, price: 18_000 },
  { name: { ko: '한라봉 선물 상자', en: 'Hallabong gift box' }, price: 42_000 },
  { name: { ko: '감귤 주스 6병', en: 'Tangerine juice, 6 bottles' }, price: 9000 },
];

const TEXT = {
  ko: {
    title: '제주에서 바로 보내는 감귤',
    hint: '체험용 가상 쇼핑몰이에요. 실제로 배송되지 않아요.',
    buy: '구매',
    statuses: {
      Open: '결제를 기다리고 있어요.',
      Expired: '결제 시간이 지났어요. 다시 주문해 주세요.',
      Approved: '주문이 완료됐어요.',
      Held: '결제를 검토 중이에요. 승인되면 주문이 완료돼요.',
      Declined: '결제되지 않았어요. 다시 주문해 주세요.',
      Cancelled: '주문이 취소됐어요.',
      failed: '주문을 처리하지 못했어요. 다시 시도해 주세요.',
    },
  },
  en: {
    title: 'Citrus, straight from Jeju',
    hint: 'A made-up mall for the demo. Nothing is shipped.',
    buy: 'Buy',
    statuses: {
      Open: 'Waiting for your payment.',
      Expired: 'The time to pay ran out. Order again.',
      Approved: 'Your order is confirmed.',
      Held: 'Your payment is under review. The order is confirmed once it is approved.',
      Declined: 'It was not paid. Order again.',
      Cancelled: 'Your order was cancelled.',
      failed: 'Something went wrong with the order. Try again.',
    },
  },
};

const STYLE = `
  body { margin: 0; padding: 20px; background: #fff8ee; color: #2b1a05; font: 16px/1.45 system-ui, sans-serif; word-break: keep-all }
  h1 { margin: 0; font-size: 1.3rem }
  ul { padding: 0 }
  li { display: flex; align-items: center; gap: 12px; padding: 14px 0; border-top: 1px solid #ecd9bb }
  li::before { content: ''; flex: none; width: 40px; height: 40px; border-radius: 50%; background: radial-gradient(circle at 60% 12%, #2f7d32 12%, #ff9a1f 14%) }
  li span { flex: 1 }
  li b { display: block }
  button { min-height: 48px; padding: 0 18px; border: 0; border-radius: 8px; background: #a34700; color: #fff; font: inherit; font-weight: 700 }
  button:active { opacity: 0.7 }
  #status:not(:empty) { padding: 14px; border-radius: 8px; background: #ffe3b8; font-weight: 700 }`;

const SCRIPT = `
  const show = (status) => (document.getElementById('status').textContent = statuses[status]);
  let latestId;

  async function ask(path, body) {
    const post = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(path, body && post);
    if (!response.ok) throw new Error(response.statusText);
    return response.json();
  }

  async function order(product) {
    const { id } = await ask('/orders', { product, language: document.documentElement.lang });
    latestId = id;
    const message = 'voucher-checkout:' + id;
    if (window.ReactNativeWebView) ReactNativeWebView.postMessage(message);
    else parent.postMessage(message, '*');

    for (let status = 'Open'; id === latestId; { status } = await ask('/orders/' + id)) {
      show(status);
      if (status !== 'Open' && status !== 'Held') return;
      await new Promise((resolve) => setTimeout(resolve, 1000));
    }
  }

  document.querySelectorAll('button').forEach((button, product) => {
    button.onclick = () => order(product).catch(() => show('failed'));
  });`;

export function mallPage(language: Language): string {
  const { title, hint, buy, statuses } = TEXT[language];
  const items = PRODUCTS.map(
    ({ name, price }) => `<li>
      <span>${name[language]}<b>${formatWon(price, language)}</b></span>
      <button aria-label="${buy}: ${name[language]}">${buy}</button>
    </li>`,
  );
  return `<!doctype html>
    <html lang="${language}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLE}</style>
    <main><h1>${title}</h1><p>${hint}</p><p id="status" role="status"></p><ul>${items.join('')}</ul></main>
    <script>const statuses = ${JSON.stringify(statuses)};${SCRIPT}</script>
    </html>`;
}
