import type { mallRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const malls = {
  refusals: {
    REQUEST_EXPIRED: '결제 시간이 지났어요. 온라인몰에서 다시 주문해 주세요.',
    REQUEST_USED: '이미 처리된 주문이에요. 온라인몰에서 주문 상태를 확인해 주세요.',
    ORDER_REUSED: '이미 쓰인 주문 번호예요.',
    MALL_EXISTS: '이미 온라인몰이 있는 가맹점이에요.',
    MALL_URL_INSECURE: '온라인몰 주소는 https://로 시작해야 해요.',
  } satisfies RefusalTexts<typeof mallRefusals>,
};
