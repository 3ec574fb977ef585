import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  documents: {
    client: 'Cliente',
    equipment: 'Equipamento',
    taxId: 'CPF/CNPJ {{taxId}}',
    serial: 'Nº de série {{serial}}',
    quantity: 'Qtd.',
    amount: 'Valor',
    issued: 'Emitido em {{date}}',
    received: 'Recebido em {{date}}',
    due: 'Previsão: {{date}}',
    delivered: 'Entregue em {{date}}',
    technician: 'Técnico: {{name}}',
    numberPending: 'Número a definir',
    signature: 'Assinatura do cliente',
    signedForTotal: 'Assinado com o total de {{total}}, que mudou depois.',
    quote: {
      terms: 'Estes preços valem até {{date}}. Para aprovar, é só nos avisar.',
      termsWithPhone:
        'Estes preços valem até {{date}}. Para aprovar, responda à nossa mensagem ou ligue para {{phone}}.',
      approved: 'Este orçamento foi aprovado em {{date}}.',
      refused: 'Este orçamento foi recusado em {{date}}.',
      expired:
        'Este orçamento era válido até {{date}}. Consulte os preços atuais.',
    },
    receipt: {
      title: 'Comprovante de entrada',
      action: 'PDF para o cliente que deixa o equipamento',
      note: 'Guarde este comprovante e apresente-o ao retirar o equipamento.',
    },
    label: {
      title: 'Etiqueta',
      action: '62 mm, com QR code que abre esta ordem',
    },
    report: {
      title: 'Relatório de serviço',
      action: 'PDF com o serviço feito, fotos e assinatura',
      hours: 'Horas trabalhadas',
      photos: 'Fotos',
      none: 'Nada registrado',
      notLoaded: 'Não está salvo neste celular',
      locked: 'Travado',
      notLocked: 'Ainda não travado',
      notSigned: 'Sem assinatura. O PDF traz uma linha para assinar.',
      preliminary: 'Preliminar: este laudo ainda pode mudar.',
      warranty: 'Este reparo tem garantia até {{date}}.',
      chosenPhotos: 'Fotos · {{chosen}} de {{total}}',
      photo: 'Foto {{position}}',
      selectAll: 'Marcar todas',
      selectNone: 'Limpar',
      noPhotos: 'Esta ordem não tem fotos.',
      photoLimit: 'Cabem até {{limit}} fotos em um relatório.',
      missingPhotosTitle: 'Compartilhar sem algumas fotos?',
      missingPhotos_one:
        '{{count}} foto escolhida não está neste celular e não pôde ser baixada.',
      missingPhotos_other:
        '{{count}} fotos escolhidas não estão neste celular e não puderam ser baixadas.',
      shareAnyway: 'Compartilhar assim mesmo',
      share: 'Compartilhar PDF',
    },
    link: {
      title: 'Link do cliente',
      orderAction: 'Página com o andamento do reparo, ao vivo',
      quoteAction: 'Página em que o cliente aprova ou recusa',
      emptyTitle: 'Nenhum link ativo',
      order:
        'Quem tiver o link acompanha o reparo, sem login. Ele não mostra dados pessoais, fotos nem laudo.',
      orderWithQuotes:
        'Quem tiver o link acompanha o reparo e pode responder aos orçamentos enviados, sem login. Ele não mostra dados pessoais, fotos nem laudo.',
      quote:
        'Quem tiver o link vê os itens deste orçamento e pode aprovar ou recusar, sem login. Ele não mostra dados pessoais.',
      draftHint:
        'Este orçamento é um rascunho. Compartilhar o link o marca como enviado.',
      qrCode: 'QR code do link do cliente',
      showQrCode: 'Mostrar QR code',
      scanHint: 'O cliente pode escanear no balcão',
      created: 'Criado',
      expires: 'Expira',
      expiresAfterClosing: '30 dias após encerrar a ordem',
      share: 'Compartilhar link',
      revoke: 'Revogar link',
      revokeTitle: 'Revogar este link?',
      revokeMessage:
        'Ele deixa de funcionar para todos que o têm. Compartilhar de novo cria outro link.',
      revoked: 'Link revogado',
      orderMessage:
        '{{company}}: acompanhe sua ordem #{{number}} aqui: {{url}}',
      quoteMessage: '{{company}}: veja seu orçamento #{{number}} aqui: {{url}}',
    },
    mail: {
      offerTitle: 'Avise o cliente que está pronto',
      offer: 'Envia um e-mail para {{email}}, com o link da ordem.',
      waitingForSync:
        'Você poderá escrever para {{email}} quando esta ordem sincronizar.',
      send: 'Enviar e-mail',
      pending: 'Enviando o e-mail para {{email}}…',
      retrying:
        'O e-mail para {{email}} ainda não saiu. Novas tentativas são automáticas.',
      sent: 'E-mail enviado para {{email}} · {{time}}',
      failedTitle: 'Não foi possível enviar o e-mail',
    },
  },
  problems: {
    client_has_no_email:
      'Este cliente não tem e-mail. Adicione um no cadastro.',
    link_expired:
      'Isto foi encerrado há 30 dias ou mais e não pode mais ter um link.',
    order_not_ready: 'A ordem não está mais pronta para retirada.',
  },
};
