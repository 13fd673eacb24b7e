import type { SameKeys } from '../text/types';

export const ko = {
  title: '온라인몰',
  hint: '앱에서 열 수 있는 가맹점의 쇼핑몰이에요. 몰은 자기 키로 결제를 요청해요.',
  none: '등록된 온라인몰이 없어요.',
  add: '온라인몰 추가',
  address: '주소',
  addressHint: 'https://로 시작하는 첫 화면 주소예요. 앱은 이 사이트에서 온 결제 요청만 받아요.',
  key: '온라인몰 키',
  keyIssuedAt: '키 발급',
  keyOnce: '{{name}}의 키예요. 다시 볼 수 없으니 지금 복사해서 안전하게 전달해 주세요.',
  move: '주소 변경',
  moveTitle: '{{name}} 주소 변경',
  replaceKey: '키 재발급',
  replaceKeyTitle: '{{name}}의 키를 새로 발급할까요?',
  replaceKeyBody: '지금 키는 바로 쓸 수 없게 돼요. 몰에 새 키를 넣을 때까지 주문을 받지 못해요.',
  remove: '삭제',
  removeTitle: '{{name}} 온라인몰을 삭제할까요?',
  removeBody: '앱에서 사라지고 키도 쓸 수 없게 돼요. 지난 매출과 QR 결제는 그대로예요.',
  refusals: {
    MALL_EXISTS: '이미 온라인몰이 있는 가맹점이에요.',
    MALL_URL_INSECURE: '주소는 https://로 시작해야 해요.',
    MERCHANT_NOT_FOUND: '이 번호로 등록된 가맹점이 없어요.',
    MERCHANT_UNAVAILABLE: '승인된 가맹점만 온라인몰을 열 수 있어요.',
  },
};

export const en: SameKeys<typeof ko> = {
  title: 'Malls',
  hint: "Merchants' online shops that open in the app. Each asks for payments with its own key.",
  none: 'There are no malls yet.',
  add: 'Add a mall',
  address: 'Address',
  addressHint:
    'Its first page, starting with https://. The app hears checkouts from this site only.',
  key: 'Mall key',
  keyIssuedAt: 'Key issued',
  keyOnce: 'This is the key for {{name}}. It is not shown again, so copy it and pass it on safely.',
  move: 'Change address',
  moveTitle: 'Change the address of {{name}}',
  replaceKey: 'Replace key',
  replaceKeyTitle: 'Replace the key of {{name}}?',
  replaceKeyBody: 'The old key stops at once. The mall takes no orders until it has the new one.',
  remove: 'Remove',
  removeTitle: 'Remove the mall of {{name}}?',
  removeBody: 'It leaves the app and its key stops. Past sales and QR payments are not affected.',
  refusals: {
    MALL_EXISTS: 'This merchant already has a mall.',
    MALL_URL_INSECURE: 'The address must start with https://.',
    MERCHANT_NOT_FOUND: 'No merchant has this code.',
    MERCHANT_UNAVAILABLE: 'Only an approved merchant can have a mall.',
  },
};
