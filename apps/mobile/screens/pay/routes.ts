import type { ScreenTable } from '@/app/screenTable';
import { PayAmountScreen } from './PayAmountScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';

export type PayParams = {
  PayAmount: { merchantCode: string };
  PaymentDetail: { id: string };
};

export const payScreens: ScreenTable<PayParams> = {
  PayAmount: {
    component: PayAmountScreen,
    path: 'pay/:merchantCode',
    money: true,
    title: 'pay.price.title',
  },
  PaymentDetail: { component: PaymentDetailScreen, path: 'payments/:id' },
};
