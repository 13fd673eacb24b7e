import type { ScreenTable } from '@/app/screenTable';
import { CheckoutScreen } from './CheckoutScreen';
import { MallScreen } from './MallScreen';
import { MallsScreen } from './MallsScreen';

export type MallParams = {
  Malls: undefined;
  Mall: { mallId: string };
  Checkout: { mallId: string; id: string };
};

export const mallScreens: ScreenTable<MallParams> = {
  Malls: { component: MallsScreen, path: 'malls' },
  Mall: { component: MallScreen, path: 'malls/:mallId', money: true },
  // No link leads here: one could ask the user to pay a stranger's order.
  Checkout: { component: CheckoutScreen, money: true },
};
