import type { paymentRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const pay = {
  title: 'QR 결제',
  topUp: '충전하기',
  scan: {
    hint: '가게의 QR을 네모 안에 맞춰 주세요',
    torchOn: '손전등 켜기',
    torchOff: '손전등 끄기',
    foreign: '시장상품권 QR이 아니에요. 가게의 결제 QR을 비춰 주세요.',
    damaged: 'QR이 손상됐어요. 다시 비추거나 가맹점 번호를 입력해 주세요.',
    again: '다시 스캔하기',
  },
  camera: {
    title: '카메라로 가게 QR을 읽어요',
    askable:
      '카메라는 QR을 읽는 동안에만 써요. 허용하지 않아도 가맹점 번호를 입력해서 결제할 수 있어요.',
    blocked: '카메라 권한이 꺼져 있어요. 설정에서 켜거나, 가맹점 번호를 입력해서 결제하세요.',
    unavailable: '카메라를 켤 수 없어요. 가맹점 번호를 입력해서 결제하세요.',
    allow: '카메라 허용하기',
  },
  code: {
    open: '가맹점 번호 직접 입력',
    label: '가맹점 번호',
    hint: '가게 QR 아래에 적힌 숫자 8자리예요.',
    wrong: '없는 번호예요. 숫자 8자리를 다시 확인해 주세요.',
  },
  price: {
    title: '결제하기',
    question: '가격이 얼마인가요?',
    balance: '잔액 {{balance, won}}',
    PercentOff: '{{value}}% 할인',
    AmountOff: '{{value, won}} 할인',
    pay: '{{amount, won}} 결제하기',
    summary: '{{shop}}에 결제',
    discounted: '{{price, won}}에서 {{discount, won}} 할인',
    empty: '잔액이 부족해요',
    emptyBody: '지금 잔액은 0원이에요. 충전하면 바로 결제할 수 있어요.',
    cannotPay: '결제할 수 없는 가게예요',
  },
  receipt: {
    title: '결제 상세',
    price: '가격',
    discount: '가게 할인',
    amount: '결제 금액',
    fromGifts: '선물받은 상품권',
    fromTopUps: '충전한 상품권',
    channel: '결제 방법',
    time: '결제 일시',
    requestedAt: '요청 일시',
    cancelledAt: '취소 일시',
    declinedAt: '거절 일시',
    cancelHelp: '결제 취소는 결제한 날 가게에 요청해 주세요.',
  },
  channels: { QR: 'QR 결제', Card: '카드 결제', Online: '온라인 결제' },
  headlines: {
    Approved: '결제 완료',
    Held: '아직 결제되지 않았어요',
    Declined: '결제되지 않았어요',
    Cancelled: '결제가 취소됐어요',
  },
  explanations: {
    Held: '안전을 위해 검토 중이라 가게에는 돈이 가지 않았어요. 30분 안에 승인되지 않으면 잔액으로 돌아와요.',
    Declined: '승인되지 않아 가게에 돈이 가지 않았어요. 잔액은 결제 전 그대로예요.',
    Cancelled: '가게에서 취소해서 잔액으로 돌려 드렸어요.',
  },
  refusals: {
    MERCHANT_NOT_FOUND: '이 번호로 등록된 가게가 없어요.',
    MERCHANT_UNAVAILABLE: '이 가게는 지금 상품권을 받을 수 없어요.',
    OWN_MERCHANT: '내 가게에서는 결제할 수 없어요.',
  } satisfies RefusalTexts<typeof paymentRefusals>,
};
