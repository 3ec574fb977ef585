import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  sync: {
    failedCount_one: '{{count}} precisa de você',
    failedCount_other: '{{count}} precisam de você',
    waitingCount: '{{amount}} aguardando',
    offline:
      'Você está sem conexão. As alterações ficam neste celular e sincronizam sozinhas quando o sinal voltar.',
    waiting: 'Aguardando sincronização',
    syncNow: 'Sincronizar',
    andMore: 'E mais {{amount}}',
    blocked: 'Em espera',
    blockedDetail: 'Aguarda sua decisão acima',
    uploading: 'Enviando',
    savedVersion: 'Versão salva',
    yourCopy: 'Sua cópia · {{time}}',
    empty: '(vazio)',
    discardMine: 'Descartar a minha',
    useMine: 'Usar minha cópia',
    discardTitle: 'Descartar sua cópia?',
    discardMessage:
      'Ela é apagada deste celular para sempre. O servidor mantém o que já tem.',
    doneTitle: 'Tudo sincronizado',
    doneGuidance:
      'O que você faz sem sinal espera aqui até chegar ao servidor.',
  },
};
