import type { ConsolePage } from '../shell/page';
import { MallsPage } from './MallsPage';

export const pages: ConsolePage[] = [{ path: 'malls', component: MallsPage, menu: 'malls.title' }];
