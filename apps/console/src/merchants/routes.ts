import type { ConsolePage } from '../shell/page';
import { ApplicationsPage } from './ApplicationsPage';
import { MerchantsPage } from './MerchantsPage';

export const pages: ConsolePage[] = [
  { path: 'applications', component: ApplicationsPage, menu: 'merchants.applications' },
  { path: 'merchants', component: MerchantsPage, menu: 'merchants.title' },
];
