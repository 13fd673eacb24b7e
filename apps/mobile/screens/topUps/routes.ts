import type { ScreenTable } from '@/app/screenTable';

export type TopUpParams = {
  TopUp: undefined; TopUpDetail: { id: string }; RefundPolicy: undefined;
};

export const topUpScreens: Partial<ScreenTable<TopUpParams>> = {};
