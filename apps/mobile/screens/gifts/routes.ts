import type { Gift } from '@voucher/core/api';
import type { ScreenTable } from '@/app/screenTable';
import { GiftDetailScreen } from './GiftDetailScreen';
import { GiftScreen } from './GiftScreen';
import { GiftsScreen } from './GiftsScreen';

export type GiftParams = {
  Gift: { name?: string; phone?: string } | undefined;
  Gifts: { direction?: Gift['direction'] } | undefined;
  GiftDetail: { id: string };
};

export const giftScreens: ScreenTable<GiftParams> = {
  Gift: { component: GiftScreen, path: 'gift', money: true, title: 'gifts.title' },
  Gifts: { component: GiftsScreen, path: 'gifts' },
  GiftDetail: { component: GiftDetailScreen, path: 'gifts/:id' },
};
