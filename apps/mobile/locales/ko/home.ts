export const home = {
  greeting: '안녕하세요',
  name: '{{name}}님',
  balance: '상품권 잔액',
  hide: '잔액 숨기기',
  show: '잔액 보기',
  hidden: '잔액을 숨겼어요',
  toppedUp: '충전한 금액 {{amount, won}}',
  received: '받은 금액 {{amount, won}}',
  discount: '지금 충전하면 {{rate, percent}} 할인',
  monthTopUp: '이번 달 충전',
  ofLimit: '{{used, won}} / {{limit, won}}',
  actions: { topUp: '충전', pay: '결제', gift: '선물', malls: '온라인몰' },
  underReview: {
    title: '거래를 검토 중이에요',
    body: '안전을 위해 검토가 끝날 때까지 충전, 결제, 선물이 잠시 멈춰요. 선물 받기와 취소, 환불은 할 수 있어요.',
  },
  recent: '최근 내역',
};
