import type { ScreenTable } from '@/app/screenTable';

export type MallParams = {
  Malls: undefined;
};

export const mallScreens: Partial<ScreenTable<MallParams>> = {};
