import type { ScreenTable } from '@/app/screenTable';

export type MerchantParams = {
  MerchantApplication: undefined; MerchantHome: undefined;
};

export const merchantScreens: Partial<ScreenTable<MerchantParams>> = {};
