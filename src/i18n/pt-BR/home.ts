import type { home as english } from '../en/home';

export const home: typeof english = {
  home: {
    account: 'Conta',
    dueNext: 'Próximos prazos',
    myOrders: 'Minhas ordens',
    seeAll: 'Ver todas ({{count}})',
    revenueToday: {
      store: 'Faturamento de hoje',
      own: 'Minhas vendas de hoje',
    },
    revenueOn: {
      store: 'Faturamento em {{day}}',
      own: 'Minhas vendas em {{day}}',
    },
    change: '{{percent}}% vs. {{weekday}} anterior',
    goal: 'Meta de {{month}}',
    goalProgress: '{{percent}}% da meta de {{month}}',
    goalAmounts: '{{achieved}} de {{target}}',
    monthSoFar: 'No mês, até agora',
    ordersToday: 'Ordens hoje',
    averageTicket: 'Ticket médio',
    lockedOrders: 'Ordens paradas',
    byStore: 'Hoje por loja',
    storeDetail: 'Abertas: {{opened}} · Paradas: {{locked}}',
    commission: 'Minha comissão em {{month}}',
    commissionDetail: 'Sobre {{amount}} em vendas',
    shortcuts: {
      NewOrder: 'Nova ordem',
      Scan: 'Escanear',
      CountSession: 'Contar estoque',
    },
  },
  quickAdd: {
    title: 'Criar',
    NewOrder: 'Ordem',
    NewClient: 'Cliente',
    NewCall: 'Chamado',
    NewQuote: 'Orçamento',
    NewAppointment: 'Visita',
    NewSale: 'Venda',
  },
  attention: {
    title: 'Precisa de atenção',
    late_one: '{{count}} ordem atrasada',
    late_other: '{{count}} ordens atrasadas',
    unassigned_one: '{{count}} ordem sem técnico',
    unassigned_other: '{{count}} ordens sem técnico',
    oldest: 'Mais antiga: {{time}}',
    quotes_one: '{{count}} orçamento aguardando',
    quotes_other: '{{count}} orçamentos aguardando',
    quotesDetail: '{{amount}} · próximo a vencer: {{day}}',
    receivables_one: '{{count}} conta a receber vencida',
    receivables_other: '{{count}} contas a receber vencidas',
    payables_one: '{{count}} conta a pagar vencida',
    payables_other: '{{count}} contas a pagar vencidas',
    overdueDetail: '{{amount}} · mais antiga: {{day}}',
    lowStock_one: '{{count}} produto com estoque baixo',
    lowStock_other: '{{count}} produtos com estoque baixo',
    andMore: '{{name}} e mais {{more}}',
  },
  setup: {
    title: 'Primeiros passos',
    team: {
      title: 'Convide sua equipe',
      detail: 'Pela web, com funções e lojas',
    },
    products: {
      title: 'Cadastre seus produtos',
      detail: 'Ou importe uma planilha pela web',
    },
    clients: {
      title: 'Cadastre um cliente',
      detail: 'Só o nome é obrigatório',
    },
    orders: {
      title: 'Abra sua primeira ordem',
      detail: 'A entrega registra sua primeira venda',
    },
    goal: {
      title: 'Defina a meta do mês',
      detail: 'Acompanhe o progresso aqui',
    },
  },
  inbox: {
    title: 'Notificações',
    withUnread_one: 'Notificações, {{count}} não lida',
    withUnread_other: 'Notificações, {{count}} não lidas',
    unread: 'Nova',
    markAllRead: 'Ler todas',
    emptyTitle: 'Nada de novo',
    emptyGuidance:
      'Ordens atribuídas, estoque baixo e respostas de clientes a orçamentos aparecem aqui.',
    low_stock: {
      title: 'Estoque baixo: {{productName}}',
      body: 'Saldo de {{qty}} em {{storeName}}; o mínimo é {{minQty}}.',
    },
    order_assigned: {
      title: 'Ordem #{{orderNumber}} atribuída a você',
      body: '{{fault}}',
    },
    quote_approved: {
      title: 'Orçamento #{{quoteNumber}} aprovado',
      body: '{{clientName}} · {{total}}',
    },
    quote_refused: {
      title: 'Orçamento #{{quoteNumber}} recusado',
      body: '{{clientName}} · {{total}}',
    },
  },
};
