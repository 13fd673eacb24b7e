import type { ConsolePage } from '../shell/page';
import { AnnouncementsPage } from './AnnouncementsPage';

export const pages: ConsolePage[] = [
  { path: 'announcements', component: AnnouncementsPage, menu: 'announcements.title' },
];
