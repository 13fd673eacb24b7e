import type { notificationRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const notifications = {
  title: '알림',
  bell: '알림, 안 읽음 {{unread}}',
  readAll: '모두 읽음',
  unread: '새 알림',
  types: { Payment: '거래', Notice: '안내', Promo: '혜택 (광고)' },
  empty: {
    title: '아직 알림이 없어요',
    body: '결제 알림과 공지, 혜택 소식을 여기에서 볼 수 있어요.',
  },
  promoPushes: {
    title: '혜택 알림 (광고)',
    note: '꺼 두어도 거래 알림은 와요',
    on: '{{at, date}} 광고 알림 수신에 동의했어요',
    off: '{{at, date}} 광고 알림 수신을 거부했어요',
  },
  permission: {
    title: '알림을 켜 주세요',
    body: '내가 하지 않은 결제를 바로 알 수 있어요.',
    allow: '알림 켜기',
    inBrowser: '주소창 옆의 사이트 설정에서 권한을 바꿀 수 있어요.',
  },
  refusals: {} satisfies RefusalTexts<typeof notificationRefusals>,
};
