import type { fieldWork as english } from '../en/fieldWork';

export const fieldWork: typeof english = {
  fieldWork: {
    duration: {
      minutes: '{{minutes}} min',
      hours: '{{hours}} h',
      hoursAndMinutes: '{{hours}} h {{minutes}} min',
    },
    photos: {
      noCaption: 'Sem legenda',
    },
    signatures: {
      kind: {
        intake: 'Na entrada',
        delivery: 'Na entrega',
        check_out: 'No check-out',
      },
    },
    sync: {
      uploadPhoto: 'Foto de {{order}}',
      captionPhoto: 'Legenda de foto em {{order}}',
      deletePhoto: 'Foto excluída de {{order}}',
      startStopwatch: 'Cronômetro iniciado em {{order}}',
      stopStopwatch: 'Cronômetro parado em {{order}}',
      logTime: 'Tempo lançado em {{order}}',
      editTime: 'Tempo corrigido em {{order}}',
      deleteTime: 'Tempo excluído de {{order}}',
      signature: 'Assinatura de {{name}}',
    },
  },
};
