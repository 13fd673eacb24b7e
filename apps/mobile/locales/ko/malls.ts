import type { mallRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const malls = {
  title: '온라인몰',
  hint: '상품권 잔액으로 주문할 수 있는 곳이에요.',
  empty: '아직 온라인몰이 없어요',
  emptyBody: '새 온라인몰이 열리면 여기에 보여요. 그동안 주변 가게에서 써 보세요.',
  reload: '새로 고침',
  failed: '온라인몰을 열지 못했어요',
  failedBody: '인터넷 연결을 확인하고 다시 시도해 주세요.',
  checkout: {
    order: '주문',
    balance: '내 잔액',
    deadline: '{{expiresAt, time}}까지 결제할 수 있어요.',
    cannotPay: '결제할 수 없는 주문이에요',
    back: '온라인몰로 돌아가기',
  },
  refusals: {
    REQUEST_EXPIRED: '결제 시간이 지났어요. 온라인몰에서 다시 주문해 주세요.',
    REQUEST_USED: '이미 처리된 주문이에요. 온라인몰에서 주문 상태를 확인해 주세요.',
    ORDER_REUSED: '이미 쓰인 주문 번호예요.',
    MALL_EXISTS: '이미 온라인몰이 있는 가맹점이에요.',
    MALL_URL_INSECURE: '온라인몰 주소는 https://로 시작해야 해요.',
  } satisfies RefusalTexts<typeof mallRefusals>,
};
