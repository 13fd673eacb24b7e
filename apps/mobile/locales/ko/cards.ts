import type { cardRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const cards = {
  refusals: {
    CARD_LIMIT: '카드는 {{limit}}장까지 등록할 수 있어요. 쓰지 않는 카드를 먼저 삭제해 주세요.',
    CARD_DUPLICATE: '이미 등록한 카드예요.',
    CARD_TAKEN: '다른 분의 지갑에 등록된 카드예요. 그 지갑에서 삭제한 뒤에 등록할 수 있어요.',
    CARD_AFTER_RESET:
      '비밀번호를 재설정하면 24시간 동안 카드를 등록할 수 없어요. {{until, dayTime}}부터 등록할 수 있어요.',
  } satisfies RefusalTexts<typeof cardRefusals>,
};
