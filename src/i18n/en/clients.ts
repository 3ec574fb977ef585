export const clients = {
  clients: {
    choose: 'Choose a client',
    new: 'New client',
    save: 'Save client',
    searchPlaceholder: 'Name, phone or tax ID',
    noneFound: 'No client found',
    noneFoundGuidance: 'Add them with New client. Only the name is required.',
    noPhone: 'No phone number',
    call: 'Call {{name}}',
    message: 'Message {{name}}',
    fields: {
      name: 'Name',
      phone: 'Phone',
      taxId: 'Tax ID',
      email: 'Email',
      address: 'Address',
    },
    sync: {
      create: 'New client {{name}}',
    },
  },
  equipment: {
    choose: 'Choose the equipment',
    new: 'New equipment',
    use: 'Use this equipment',
    type: 'Type',
    typePlaceholder: 'Washer, phone, laptop…',
    brand: 'Brand',
    model: 'Model',
    serial: 'Serial',
  },
};
