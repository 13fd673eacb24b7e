import type { SameKeys } from '../text/types';

export const ko = {
  title: '정산',
  due: '정산할 매출',
  dueHint: '한국 시간으로 어제까지 승인된 결제예요.',
  merchants: '가맹점',
  payments: '결제 건수',
  gross: '매출',
  fees: '수수료',
  net: '입금액',
  period: '매출 기간',
  run: '정산 실행',
  runTitle: '지금 정산할까요?',
  runBody:
    '매출 {{grossSales, won}}에서 수수료를 빼고 각 가맹점의 정산 계좌로 보내요. 중간에 멈추면 다시 실행해 주세요. 두 번 입금되지 않아요.',
  done: '가맹점 {{merchantCount, number}}곳을 정산했어요. 입금액은 {{netPaid, won}}, 수수료는 {{fees, won}}이에요.',
  history: '정산 내역',
  none: '아직 정산 내역이 없어요.',
  status: { Scheduled: '입금 예정', Paid: '입금 완료' },
  needsAccount: '정산 계좌 필요',
};

export const en: SameKeys<typeof ko> = {
  title: 'Settlements',
  due: 'Due',
  dueHint: 'Payments approved up to the end of yesterday, Korean time.',
  merchants: 'Merchants',
  payments: 'Payments',
  gross: 'Gross sales',
  fees: 'Fees',
  net: 'Net',
  period: 'Period',
  run: 'Run settlements',
  runTitle: 'Settle now?',
  runBody:
    "{{grossSales, won}} of sales, less fees, goes to the merchants' payout accounts. If the run stops, run it again: nothing is paid twice.",
  done: 'Merchants settled: {{merchantCount, number}}. Net {{netPaid, won}}, fees {{fees, won}}.',
  history: 'Past settlements',
  none: 'No settlements yet.',
  status: { Scheduled: 'Scheduled', Paid: 'Paid' },
  needsAccount: 'Needs a payout account',
};
