import { account } from './account';
import { agenda } from './agenda';
import { clients } from './clients';
import { common } from './common';
import { documents } from './documents';
import { fieldWork } from './fieldWork';
import { finance } from './finance';
import { home } from './home';
import { items } from './items';
import { orders } from './orders';
import { quotes } from './quotes';
import { stock } from './stock';

export const catalogs = [
  account,
  agenda,
  clients,
  common,
  documents,
  fieldWork,
  finance,
  home,
  items,
  orders,
  quotes,
  stock,
] as const;
