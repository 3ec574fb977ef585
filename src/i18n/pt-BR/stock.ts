import type { stock as english } from '../en/stock';

export const stock: typeof english = {
  scanner: {
    hint: 'Aponte a câmera para um código de barras ou QR code.',
    torchOn: 'Ligar a lanterna',
    torchOff: 'Desligar a lanterna',
    typeCode: 'Ou digite o código',
    useCode: 'Usar código',
    deniedTitle: 'O acesso à câmera está desativado',
    deniedReason:
      'O Fixlane precisa da câmera para ler códigos. Permita nos ajustes ou digite o código abaixo.',
    failedTitle: 'A câmera não iniciou',
    failedGuidance:
      'Feche outros apps que usam a câmera ou digite o código abaixo.',
  },
};
