import type { clients as english } from '../en/clients';

export const clients: typeof english = {
  clients: {
    choose: 'Escolher cliente',
    new: 'Novo cliente',
    save: 'Salvar cliente',
    searchPlaceholder: 'Nome, telefone, CPF ou CNPJ',
    noneFound: 'Nenhum cliente encontrado',
    noneFoundGuidance: 'Cadastre em Novo cliente. Só o nome é obrigatório.',
    noPhone: 'Sem telefone',
    call: 'Ligar para {{name}}',
    message: 'Mensagem para {{name}}',
    fields: {
      name: 'Nome',
      phone: 'Telefone',
      taxId: 'CPF ou CNPJ',
      email: 'E-mail',
      address: 'Endereço',
    },
    sync: {
      create: 'Novo cliente {{name}}',
    },
  },
  equipment: {
    choose: 'Escolher equipamento',
    new: 'Novo equipamento',
    use: 'Usar este equipamento',
    type: 'Tipo',
    typePlaceholder: 'Lavadora, celular, notebook…',
    brand: 'Marca',
    model: 'Modelo',
    serial: 'Nº de série',
  },
};
