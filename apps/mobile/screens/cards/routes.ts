import type { ScreenTable } from '@/app/screenTable';

export type CardParams = {
  Cards: undefined;
};

export const cardScreens: Partial<ScreenTable<CardParams>> = {};
