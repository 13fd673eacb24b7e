import type { ConsolePage } from '../shell/page';
import { CompaniesPage } from './CompaniesPage';
import { CompanyPage } from './CompanyPage';
import { GiftListPage } from './GiftListPage';

export const pages: ConsolePage[] = [
  { path: 'companies', component: CompaniesPage, menu: 'companyGifts.title' },
  { path: 'companies/:id', component: CompanyPage },
  { path: 'companies/lists/:id', component: GiftListPage },
];
