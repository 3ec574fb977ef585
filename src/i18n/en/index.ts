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
import { reports } from './reports';
import { stock } from './stock';
import { sync } from './sync';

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
  reports,
  stock,
  sync,
] as const;
