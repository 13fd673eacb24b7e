import type { ConsolePage } from '../shell/page';
import { HoldPage } from './HoldPage';
import { HoldsPage } from './HoldsPage';

export const pages: ConsolePage[] = [
  { path: 'holds', component: HoldsPage, menu: 'fraud.title' },
  { path: 'holds/:id', component: HoldPage },
];
