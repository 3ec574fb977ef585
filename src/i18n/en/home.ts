export const home = {
  home: {
    account: 'Account',
    dueNext: 'Due next',
    myOrders: 'My orders',
    seeAll: 'See all {{count}}',
  },
};
