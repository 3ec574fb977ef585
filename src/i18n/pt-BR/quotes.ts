import type { quotes as english } from '../en/quotes';

export const quotes: typeof english = {
  quotes: {
    quote: 'Orçamento',
    numbered: 'Orçamento #{{number}}',
    new: 'Novo orçamento',
    edit: 'Editar orçamento',
    save: 'Salvar',
    saved: 'Orçamento salvo como rascunho',
    all: 'Todos',
    searchPlaceholder: 'Número ou cliente',
    emptyTitle: 'Nenhum orçamento ainda',
    emptyGuidance:
      'Calcule o serviço, envie ao cliente e acompanhe a resposta aqui.',
    emptyReadOnly: 'Os orçamentos aparecem aqui quando o atendimento os cria.',
    createFirst: 'Criar um orçamento',
    moreItems_one: 'mais {{count}} item',
    moreItems_other: 'mais {{count}} itens',
    subtotal: 'Subtotal',
    validUntilLabel: 'Válido até',
    validUntil: 'Válido até {{date}}',
    wasValidUntil: 'Era válido até {{date}}',
    approvedOn: 'Aprovado em {{date}}',
    refusedOn: 'Recusado em {{date}}',
    lastDay: 'Último dia',
    daysLeft_one: 'Falta {{count}} dia',
    daysLeft_other: 'Faltam {{count}} dias',
    dayCount_one: '{{count}} dia',
    dayCount_other: '{{count}} dias',
    copyOf: 'Cópia do orçamento #{{number}}',
    forOrder: 'Para a ordem #{{number}}',
    fromCall: 'Veio de um chamado',
    fromQuote: 'Do orçamento #{{number}}',
    editSentHint:
      'Ao salvar uma alteração, ele volta a ser rascunho. Envie de novo para o cliente ver as novas condições.',
    editExpiredHint:
      'Este orçamento venceu. Escolha uma nova data para ele voltar a ser rascunho.',
    send: 'Enviar',
    sendPdf: 'Enviar em PDF',
    sendAgain: 'Enviar o PDF de novo',
    shareCopy: 'Compartilhar cópia em PDF',
    markedSent: 'Orçamento marcado como enviado',
    notMarkedSent:
      'Compartilhado, mas não marcado como enviado: a conexão caiu.',
    changedBeforeSend:
      'Este orçamento mudou nesse meio-tempo. Confira antes de enviar.',
    totalChanged: 'O total mudou nesse meio-tempo. Confira e tente de novo.',
    duplicate: 'Duplicar',
    renew: 'Prorrogar validade',
    approve: 'Aprovar',
    approveTitle: 'Aprovar o orçamento #{{number}}?',
    approveMessage:
      'Isso registra que {{client}} concordou com {{total}}. O orçamento não poderá mais mudar.',
    refuse: 'Recusar',
    refuseTitle: 'Recusar o orçamento #{{number}}?',
    refuseMessage:
      'Isso registra que {{client}} não aceitou. Não dá para desfazer, mas você pode duplicar o orçamento.',
    later: 'Agora não',
    createOrder: 'Criar ordem',
    createOrderTitle: 'Aprovado. Criar a ordem?',
    createOrderMessage:
      'Ela recebe os itens e o desconto deste orçamento, e as peças são reservadas no estoque.',
    approvedItems: 'Itens aprovados',
    openOrder: 'Abrir a ordem #{{number}}',
    updateOrder: 'Atualizar a ordem #{{number}}',
    apply: 'Substituir itens',
    applyTitle: 'Substituir os itens da ordem #{{number}}?',
    applyMessage:
      'A ordem fica com os itens e o desconto deste orçamento no lugar dos atuais. O total passa de {{oldTotal}} para {{total}}, e o estoque é ajustado.',
    applied: 'A ordem recebeu os itens do orçamento',
    byClient: 'O cliente, pelo link',
    createdFromOrder: 'Criado a partir da ordem #{{number}}',
    status: {
      draft: 'Rascunho',
      sent: 'Enviado',
      approved: 'Aprovado',
      refused: 'Recusado',
      expired: 'Vencido',
    },
    activity: {
      created: 'Orçamento criado',
      edited: 'Orçamento alterado',
      sent: 'Enviado ao cliente',
      approved: 'Orçamento aprovado',
      refused: 'Orçamento recusado',
      order_created: 'Ordem #{{number}} criada',
      applied: 'Itens copiados para a ordem #{{number}}',
    },
  },
  validation: {
    quoteItemCount: 'Cabem até 199 itens em um orçamento.',
    quoteValidity: 'Escolha hoje ou um dia futuro.',
  },
  problems: {
    discount_exceeds_subtotal:
      'O desconto não pode ser maior que a soma dos itens.',
    quote_converted: 'Os itens deste orçamento já foram para uma ordem.',
    quote_decided: 'Este orçamento já foi aprovado ou recusado.',
    quote_empty: 'Adicione pelo menos um serviço ou uma peça.',
    quote_expired:
      'Este orçamento venceu. Prorrogue a validade e envie de novo.',
    quote_has_source_order:
      'Este orçamento é de uma ordem ainda ativa. Atualize essa ordem.',
    quote_not_approved: 'O orçamento precisa ser aprovado antes.',
    quote_not_sent: 'Este orçamento voltou a ser rascunho. Envie-o antes.',
  },
};
