import type { ScreenTable } from '@/app/screenTable';

export type PayParams = {
  PayAmount: { merchantCode: string }; PaymentDetail: { id: string };
};

export const payScreens: Partial<ScreenTable<PayParams>> = {};
