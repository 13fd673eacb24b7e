import { pages as announcements } from '../announcements/routes';
import { pages as companyGifts } from '../company-gifts/routes';
import { pages as fraud } from '../fraud/routes';
import { pages as malls } from '../malls/routes';
import { pages as merchants } from '../merchants/routes';
import { pages as operators } from '../operators/routes';
import { pages as settlements } from '../settlements/routes';
import type { ConsolePage } from './page';

/** In the menu's order. The first opens after sign-in. */
export const PAGES: ConsolePage[] = [
  ...fraud,
  ...merchants,
  ...settlements,
  ...companyGifts,
  ...malls,
  ...announcements,
  ...operators,
];
