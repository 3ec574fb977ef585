export const fieldWork = {
  fieldWork: {
    duration: {
      minutes: '{{minutes}} min',
      hours: '{{hours}} h',
      hoursAndMinutes: '{{hours}} h {{minutes}} min',
    },
    photos: {
      noCaption: 'No caption',
    },
    signatures: {
      kind: {
        intake: 'At intake',
        delivery: 'At delivery',
        check_out: 'At check-out',
      },
    },
    sync: {
      uploadPhoto: 'Photo for {{order}}',
      captionPhoto: 'Photo caption on {{order}}',
      deletePhoto: 'Photo deleted from {{order}}',
      startStopwatch: 'Stopwatch started on {{order}}',
      stopStopwatch: 'Stopwatch stopped on {{order}}',
      logTime: 'Time logged on {{order}}',
      editTime: 'Time corrected on {{order}}',
      deleteTime: 'Time deleted from {{order}}',
      signature: 'Signature of {{name}}',
    },
  },
};
