import type { ConsolePage } from '../shell/page';
import { ActionLogPage } from './ActionLogPage';
import { BooksPage } from './BooksPage';
import { RatesPage } from './RatesPage';
import { UsersPage } from './UsersPage';

export const pages: ConsolePage[] = [
  { path: 'users', component: UsersPage, menu: 'operators.users.title' },
  { path: 'rates', component: RatesPage, menu: 'operators.rates.title' },
  { path: 'books', component: BooksPage, menu: 'operators.books.title' },
  { path: 'actions', component: ActionLogPage, menu: 'operators.log.title' },
];
