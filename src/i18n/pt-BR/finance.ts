import type { finance as english } from '../en/finance';

export const finance: typeof english = {
  "finance": {
    "entry": "Lançamento",
    "newEntry": "Novo lançamento",
    "saveEntry": "Salvar lançamento",
    "entrySaved_one": "Lançamento salvo.",
    "entrySaved_other": "{{count}} parcelas salvas.",
    "createdBy": "Criada por {{name}}",
    "searchPlaceholder": "Nome ou descrição",
    "anyStatus": "Todas, menos as anuladas",
    "remaining": "Restante",
    "amountRemaining": "restam {{amount}}",
    "paidSoFar": "{{amount}} pagos",
    "paidOfTotal": "{{paid}} pagos de {{total}}",
    "paidTotalNeedsPeriod": "Filtre por vencimento para ver quanto foi pago.",
    "payments": "Pagamentos",
    "noPayments": "Nenhum pagamento registrado.",
    "fullAmount": "Valor total",
    "paysInFull": "Isso quita o valor.",
    "willRemain": "{{amount}} ficarão em aberto.",
    "installmentOf": "{{number}} de {{total}}",
    "installmentHint": "Mais de uma divide o total por mês.",
    "installmentPreview": "Uma por mês: {{installments}}",
    "counterpartyPlaceholder": "Fornecedor ou pessoa (opcional)",
    "clientOptional": "O cliente é opcional.",
    "removeClient": "Remover cliente",
    "reasonHint": "Fica no histórico com o seu nome.",
    "clientEmptyTitle": "Nenhuma cobrança ainda",
    "clientEmptyGuidance": "As cobranças, os sinais e os pagamentos deste cliente aparecem aqui.",
    "tabs": {
      "calendar": "Calendário",
      "receivables": "A receber",
      "payables": "A pagar"
    },
    "fields": {
      "amount": "Valor",
      "totalAmount": "Valor total",
      "counterparty": "Pagar a",
      "date": "Data",
      "description": "Descrição",
      "due": "Vencimento",
      "dueDate": "Vencimento",
      "firstDueDate": "Primeiro vencimento",
      "installments": "Parcelas",
      "method": "Forma de pagamento",
      "reason": "Motivo",
      "status": "Situação"
    },
    "status": {
      "outstanding": "Não quitadas",
      "open": "Em aberto",
      "partial": "Parcial",
      "paid": "Pago",
      "overdue": "Em atraso",
      "void": "Anulada"
    },
    "methods": {
      "cash": "Dinheiro",
      "card": "Cartão",
      "transfer": "Transferência",
      "instant_payment": "Pix"
    },
    "sources": {
      "deposit": "Sinal",
      "refund": "Reembolso"
    },
    "periods": {
      "any": "Qualquer data",
      "today": "Hoje",
      "thisMonth": "Este mês",
      "lastMonth": "Mês passado",
      "nextMonth": "Próximo mês"
    },
    "receivable": {
      "name": "Conta a receber",
      "add": "Lançar conta a receber",
      "settle": "Baixar conta a receber",
      "remaining": "A receber",
      "remainingIn": "A receber em {{month}}",
      "paid": "Recebido",
      "descriptionPlaceholder": "Contrato de manutenção",
      "emptyTitle": "Nada a receber",
      "emptyGuidance": "Ordens entregues e vendas de balcão aparecem aqui até serem pagas."
    },
    "payable": {
      "name": "Conta a pagar",
      "add": "Lançar conta a pagar",
      "settle": "Baixar conta a pagar",
      "remaining": "A pagar",
      "remainingIn": "A pagar em {{month}}",
      "paid": "Pago",
      "descriptionPlaceholder": "Aluguel, ou o número da nota",
      "emptyTitle": "Nada a pagar",
      "emptyGuidance": "Lance aluguel, fornecedores e outras contas para vê-los no calendário."
    },
    "calendar": {
      "previousMonth": "Mês anterior",
      "nextMonth": "Próximo mês",
      "dueToday": "Vence hoje",
      "dueOn": "Vencimento em {{day}}",
      "emptyTitle": "Nenhum vencimento",
      "emptyGuidance": "Os dias com um ponto têm contas a baixar."
    },
    "settlement": {
      "action": "Dar baixa",
      "submit": "Baixar {{amount}}",
      "excess": "{{amount}} a mais do que o restante.",
      "recorded": "Pagamento de {{amount}} registrado."
    },
    "deposit": {
      "action": "Receber sinal",
      "submit": "Receber {{amount}}",
      "excess": "{{amount}} acima do total atual. O que sobrar na entrega vira reembolso.",
      "recorded": "Sinal de {{amount}} registrado."
    },
    "order": {
      "viewSale": "Ver venda",
      "refundDue": "{{amount}} a devolver ao cliente.",
      "payRefund": "Reembolsar"
    },
    "reversal": {
      "action": "Estornar",
      "badge": "Estornado",
      "title": "Estornar pagamento",
      "warning": "O valor deixa de contar como pago. Não é possível desfazer.",
      "done": "Pagamento estornado."
    },
    "void": {
      "title": "Anular lançamento",
      "warning": "Ele sai do calendário e dos totais. Não é possível desfazer.",
      "installmentWarning": "Só esta parcela sai do calendário e dos totais. Não é possível desfazer.",
      "done": "Lançamento anulado."
    },
    "corrections": {
      "void": "Anulada por {{name}} · {{time}}",
      "reversal": "Estornado por {{name}} · {{time}}"
    },
    "unconfirmed": {
      "settlement": "Pagamento não confirmado",
      "deposit": "Sinal não confirmado",
      "sale": "Venda não confirmada",
      "entry": "Lançamento não confirmado",
      "guidance": "A conexão caiu antes da resposta. Envie de novo antes de fazer outro registro. Nada será registrado duas vezes.",
      "resend": "Enviar de novo",
      "confirmed": "Registrado: {{summary}}"
    }
  },
  "sales": {
    "sale": "Venda",
    "own": "Minhas vendas",
    "numbered": "Venda #{{number}}",
    "new": "Nova venda",
    "complete": "Concluir venda",
    "recorded": "Venda #{{number}} registrada.",
    "counterSale": "Venda de balcão",
    "fromOrder": "Ordem entregue",
    "walkIn": "Cliente de balcão",
    "clientOptional": "Sem cliente, fica registrada como venda de balcão.",
    "seller": "Vendedor",
    "anySeller": "Qualquer vendedor",
    "commissionRate": "Comissão",
    "searchPlaceholder": "Cliente, nº da venda ou da ordem",
    "voided": "Anulada",
    "voidRecord": "Anulação",
    "emptyTitle": "Nenhuma venda ainda",
    "emptyGuidance": "Entregue uma ordem ou venda no balcão, e ela aparece aqui.",
    "makeFirst": "Fazer uma venda",
    "clientEmptyGuidance": "As ordens entregues e as compras deste cliente aparecem aqui.",
    "clientEmptyOwnGuidance": "As suas vendas para este cliente aparecem aqui.",
    "void": {
      "title": "Anular venda",
      "counterWarning": "O valor sai do faturamento de hoje e da comissão do vendedor, e as peças voltam ao estoque. O que foi pago vira reembolso. Não é possível desfazer.",
      "orderWarning": "O valor sai do faturamento de hoje e da comissão do vendedor. A ordem continua entregue, e o que foi pago vira reembolso. Não é possível desfazer.",
      "done": "Venda anulada."
    }
  },
  "validation": {
    "installmentCount": "Digite um número inteiro de 1 a 60.",
    "saleItemRequired": "Adicione um serviço ou uma peça para vender."
  },
  "problems": {
    "amount_exceeds_remaining": "O valor é maior do que o restante a pagar.",
    "date_in_future": "Escolha hoje ou um dia anterior.",
    "too_many_installments": "O valor é baixo demais para tantas parcelas.",
    "entry_void": "Este lançamento já foi anulado.",
    "entry_not_manual": "Este lançamento pertence a uma venda ou ordem. Anule a venda.",
    "entry_has_payments": "Estorne os pagamentos antes de anular.",
    "sale_voided": "Esta venda já foi anulada.",
    "settlement_reversed": "Este pagamento já foi estornado."
  }
};
