import type { nearbyRefusals } from '@voucher/core/api';
import type { RefusalTexts } from '../types';

export const nearby = {
  title: '주변 가맹점',
  here: '가까운 순',
  change: '지역 바꾸기',
  category: '업종',
  all: '전체',
  map: '가맹점 지도',
  empty: {
    title: '가맹점이 없어요',
    body: '다른 업종이나 지역을 골라 보세요.',
  },
  location: {
    use: '내 위치로 찾기',
    finding: '내 위치를 찾고 있어요',
    blocked: '위치 권한이 꺼져 있어요. 아래에서 지역으로 찾을 수 있어요.',
    noFix: '내 위치를 찾지 못했어요. 휴대폰의 위치 기능을 켜거나, 아래에서 지역으로 찾아 주세요.',
  },
  districts: {
    search: '지역 검색',
    example: '예: 종로구',
    none: '가맹점이 있는 지역을 찾지 못했어요',
    noneBody: '시·군·구 이름으로 찾아 보세요.',
  },
  shop: {
    address: '주소',
    hours: '영업시간',
    phone: '전화',
    distance: '거리',
  },
  refusals: {} satisfies RefusalTexts<typeof nearbyRefusals>,
};
