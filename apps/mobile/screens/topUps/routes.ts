import type { ScreenTable } from '@/app/screenTable';
import { RefundPolicyScreen } from './RefundPolicyScreen';
import { RefundRequestScreen } from './RefundRequestScreen';
import { TopUpDetailScreen } from './TopUpDetailScreen';
import { TopUpScreen } from './TopUpScreen';

export type TopUpParams = {
  TopUp: undefined;
  TopUpDetail: { id: string };
  RefundRequest: { id: string };
  RefundPolicy: undefined;
};

export const topUpScreens: ScreenTable<TopUpParams> = {
  TopUp: { component: TopUpScreen, path: 'top-up', money: true, title: 'topUps.title' },
  TopUpDetail: { component: TopUpDetailScreen, path: 'top-ups/:id' },
  RefundRequest: { component: RefundRequestScreen, path: 'top-ups/:id/refund', money: true },
  RefundPolicy: { component: RefundPolicyScreen, path: 'refund-policy' },
};
