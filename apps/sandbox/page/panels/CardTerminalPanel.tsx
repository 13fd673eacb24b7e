import type { Authorization, Reversal } from '@voucher/core/api';
import type { FormEvent, ReactElement } from 'react';
import type { ListedShop } from '../../src/demo/shops';
import { useControl, useLive } from '../api';
import { Copyable, Panel } from '../kit';
import { useText, useWon } from '../language';

const SAMPLE_CARD = '9999 0000 1111 2228';

const TEXT = {
  ko: {
    title: '카드 단말기',
    hint: '앱의 설정 › 결제 카드에서 이 번호를 등록한 뒤 결제해 보세요.',
    card: '카드 번호',
    shop: '가게',
    price: '가격 (원)',
    charge: '카드로 결제',
    reverse: '승인 취소',
    approved: '승인',
    declined: '거절',
    reversed: '취소했어요',
    tooLate: '취소할 수 있는 시간이 지났어요',
    reasons: {
      unknownCard: '등록되지 않은 카드',
      cardOff: '꺼진 카드',
      locked: '인증 잠김',
      insufficientBalance: '잔액 부족',
      limit: '한도 초과',
      underReview: '검토 중',
      unknownMerchant: '없는 가게',
      merchantUnavailable: '정지된 가게',
      ownMerchant: '본인 가게',
      reversed: '취소된 거래',
    },
  },
  en: {
    title: 'Card terminal',
    hint: 'Add this number in the app, under Settings › Payment cards, and then charge it.',
    card: 'Card number',
    shop: 'Shop',
    price: 'Price (won)',
    charge: 'Charge the card',
    reverse: 'Reverse',
    approved: 'Approved',
    declined: 'Declined',
    reversed: 'Reversed',
    tooLate: 'Too late to reverse',
    reasons: {
      unknownCard: 'unknown card',
      cardOff: 'the card is off',
      locked: 'locked after wrong passwords',
      insufficientBalance: 'insufficient balance',
      limit: 'over the limit',
      underReview: 'under review',
      unknownMerchant: 'unknown shop',
      merchantUnavailable: 'the shop is suspended',
      ownMerchant: "the holder's own shop",
      reversed: 'already reversed',
    },
  },
};

interface Transaction {
  transactionId: string;
  price?: number;
}

export function CardTerminalPanel(): ReactElement {
  const text = useText(TEXT);
  const won = useWon();
  const shops = useLive<{ items: ListedShop[] }>('/merchants').data?.items ?? [];
  const charge = useControl<Transaction, Authorization>('POST /card-terminal/authorize');
  const reversal = useControl<Transaction, Reversal>('POST /card-terminal/reverse');
  const answer = charge.data;

  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const typed = Object.fromEntries(new FormData(event.currentTarget));
    reversal.reset();
    charge.mutate({ ...typed, price: Number(typed.price), transactionId: crypto.randomUUID() });
  }

  return (
    <Panel title={text.title} hint={text.hint} error={reversal.error ?? charge.error}>
      <Copyable value={SAMPLE_CARD} />
      <form onSubmit={submit}>
        <label>
          {text.card}
          <input name="cardNumber" inputMode="numeric" defaultValue={SAMPLE_CARD} required />
        </label>
        <label>
          {text.shop}
          <select name="merchantCode" required>
            {shops.map(({ merchantCode, name }) => (
              <option key={merchantCode} value={merchantCode}>
                {name}
              </option>
            ))}
          </select>
        </label>
        <label>
          {text.price}
          <input name="price" type="number" min={1} defaultValue={5000} required />
        </label>
        <button className="primary" disabled={charge.isPending}>
          {text.charge}
        </button>
      </form>
      <output className="figure">
        {reversal.data
          ? text[reversal.data.outcome]
          : answer &&
            `${text[answer.outcome]}: ${answer.outcome === 'approved' ? won(answer.amount) : text.reasons[answer.reason]}`}
      </output>
      {answer?.outcome === 'approved' && !reversal.data && (
        <button onClick={() => reversal.mutate({ transactionId: charge.variables!.transactionId })}>
          {text.reverse}
        </button>
      )}
    </Panel>
  );
}
