import type { ConsolePage } from '../shell/page';
import { SettlementsPage } from './SettlementsPage';

export const pages: ConsolePage[] = [
  { path: 'settlements', component: SettlementsPage, menu: 'settlements.title' },
];
