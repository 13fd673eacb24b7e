import { bankAccountsFeature } from './bank-accounts/feature';
import { cardsFeature } from './cards/feature';
import { companyGiftsFeature } from './company-gifts/feature';
import { fraudFeature } from './fraud/feature';
import { giftsFeature } from './gifts/feature';
import { historyFeature } from './history/feature';
import { mallsFeature } from './malls/feature';
import { merchantsFeature } from './merchants/feature';
import { nearbyFeature } from './nearby/feature';
import { notificationsFeature } from './notifications/feature';
import { operatorsFeature } from './operators/feature';
import { paymentsFeature } from './payments/feature';
import { platformFeature } from './platform/feature';
import { settlementsFeature } from './settlements/feature';
import { signInFeature } from './sign-in/feature';
import { topUpsFeature } from './top-ups/feature';
import { transfersFeature } from './transfers/feature';
import { walletFeature } from './wallet/feature';
import type { Feature } from './platform/serve';

export const features: Feature[] = [
  platformFeature,
  signInFeature,
  walletFeature,
  historyFeature,
  paymentsFeature,
  bankAccountsFeature,
  topUpsFeature,
  transfersFeature,
  giftsFeature,
  companyGiftsFeature,
  fraudFeature,
  merchantsFeature,
  settlementsFeature,
  cardsFeature,
  mallsFeature,
  nearbyFeature,
  notificationsFeature,
  operatorsFeature,
];
