import type { items as english } from '../en/items';

export const items: typeof english = {
  items: {
    title: 'Serviços e peças',
    total: 'Total',
    service: 'Serviço',
    part: 'Peça',
    addService: 'Adicionar serviço',
    addPart: 'Adicionar peça',
    newService: 'Novo serviço',
    choosePart: 'Escolher peça',
    edit: 'Editar item',
    description: 'Descrição',
    unitPrice: 'Preço unitário',
    discount: 'Desconto',
    quantity: 'Quantidade',
    each: '{{price}} cada',
    inStock: '{{qty}} em estoque',
    shortage: 'Estoque insuficiente',
    productSearchPlaceholder: 'Nome, SKU ou código de barras',
    noProducts: 'Nenhum produto ainda',
    noProductsGuidance: 'O proprietário ou um gerente cadastra em Estoque.',
    remove: 'Remover item',
    removeTitle: 'Remover {{name}}?',
    removePartMessage: 'A peça volta ao estoque e o total muda.',
    removeServiceMessage: 'O total da ordem muda.',
    emptyTitle: 'Nenhum item',
    emptyGuidance:
      'Adicione os serviços feitos e as peças usadas. As peças são reservadas do estoque.',
    emptyReadOnly: 'Nenhum serviço ou peça foi adicionado a esta ordem.',
  },
  problems: {
    too_many_items: 'Cabem até 200 itens.',
    total_out_of_range: 'O total não pode ser negativo nem tão alto.',
  },
};
