import type { home as english } from '../en/home';

export const home: typeof english = {
  home: {
    account: 'Conta',
    dueNext: 'Próximos prazos',
    myOrders: 'Minhas ordens',
    seeAll: 'Ver todas ({{count}})',
  },
};
