import type { cardRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const cards = {
  title: '결제 카드',
  add: '카드 등록',
  name: '카드 {{mask}}',
  empty: '등록한 카드가 없어요',
  emptyBody: '카드를 등록하면 앱을 열지 않아도 가맹점에서 상품권 잔액으로 결제돼요.',
  listHint: '가맹점에서 카드를 내면 상품권 잔액으로 결제돼요. 카드를 잃어버렸다면 바로 꺼 주세요.',
  on: '켜짐 · 잔액으로 결제돼요',
  off: '꺼짐 · 잔액으로 결제되지 않아요',
  notSwitched: '카드 설정을 바꾸지 못했어요',
  remove: {
    action: '{{name}} 삭제',
    title: '카드를 삭제할까요?',
    body: '{{name}} 결제가 중단돼요. 잔액과 내역은 그대로예요.',
    done: '카드를 삭제했어요',
  },
  form: {
    heading: '카드 번호를 입력해 주세요',
    number: '카드 번호',
    numberHint: '카드에 적힌 긴 번호예요. 등록하면 끝 네 자리만 보여요.',
    badNumber: '카드 번호가 맞지 않아요. 빠지거나 틀린 숫자가 없는지 확인해 주세요.',
    warning:
      '등록한 카드는 비밀번호 없이 내 잔액으로 결제돼요. 다른 사람이 불러 주는 번호는 등록하지 마세요.',
    submit: '등록하기',
    done: '카드를 등록했어요',
  },
  refusals: {
    CARD_LIMIT: '카드는 {{limit}}장까지 등록할 수 있어요. 쓰지 않는 카드를 먼저 삭제해 주세요.',
    CARD_DUPLICATE: '이미 등록한 카드예요.',
    CARD_TAKEN: '다른 분의 지갑에 등록된 카드예요. 그 지갑에서 삭제한 뒤에 등록할 수 있어요.',
    CARD_AFTER_RESET:
      '비밀번호를 재설정하면 24시간 동안 카드를 등록할 수 없어요. {{until, dayTime}}부터 등록할 수 있어요.',
  } satisfies RefusalTexts<typeof cardRefusals>,
};
