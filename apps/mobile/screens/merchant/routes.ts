import type { ScreenTable } from '@/app/screenTable';
import { AddPromotionScreen } from './AddPromotionScreen';
import { ApplicationScreen } from './ApplicationScreen';
import { EditStoreInfoScreen } from './EditStoreInfoScreen';
import { MerchantHomeScreen } from './MerchantHomeScreen';
import { SaleDetailScreen } from './SaleDetailScreen';
import { SettlementDetailScreen } from './SettlementDetailScreen';

export type MerchantParams = {
  MerchantApplication: undefined;
  /** Without an id, the user's first shop. */
  MerchantHome: { id?: string } | undefined;
  SaleDetail: { id: string };
  SettlementDetail: { id: string };
  EditStoreInfo: { id: string };
  AddPromotion: { id: string };
};

export const merchantScreens: ScreenTable<MerchantParams> = {
  MerchantApplication: { component: ApplicationScreen, path: 'merchant-application' },
  MerchantHome: { component: MerchantHomeScreen, path: 'merchant' },
  SaleDetail: { component: SaleDetailScreen, path: 'sales/:id', money: true },
  SettlementDetail: { component: SettlementDetailScreen, path: 'settlements/:id' },
  EditStoreInfo: { component: EditStoreInfoScreen, path: 'merchant/:id/info' },
  AddPromotion: { component: AddPromotionScreen, path: 'merchant/:id/promotion' },
};
