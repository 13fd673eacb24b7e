import { common } from './common';
import { signIn } from './signIn';
import { authMethods } from './authMethods';
import { pay } from './pay';
import { topUps } from './topUps';
import { bankAccounts } from './bankAccounts';
import { gifts } from './gifts';
import { merchant } from './merchant';
import { cards } from './cards';
import { malls } from './malls';
import { nearby } from './nearby';
import { notifications } from './notifications';
import { home } from './home';
import { history } from './history';
import { settings } from './settings';

export const ko = {
  common,
  signIn,
  authMethods,
  pay,
  topUps,
  bankAccounts,
  gifts,
  merchant,
  cards,
  malls,
  nearby,
  notifications,
  home,
  history,
  settings,
};
