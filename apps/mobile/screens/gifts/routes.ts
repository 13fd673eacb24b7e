import type { ScreenTable } from '@/app/screenTable';

export type GiftParams = {
  Gift: { name?: string; phone?: string } | undefined; Gifts: undefined; GiftDetail: { id: string };
};

export const giftScreens: Partial<ScreenTable<GiftParams>> = {};
