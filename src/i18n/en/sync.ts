export const sync = {
  sync: {
    failedCount_one: '{{count}} needs you',
    failedCount_other: '{{count}} need you',
    waitingCount: '{{amount}} waiting',
    offline:
      'You are offline. Changes are kept on this phone and sync by themselves when the signal is back.',
    waiting: 'Waiting to sync',
    syncNow: 'Sync now',
    andMore: 'And {{amount}} more',
    blocked: 'On hold',
    blockedDetail: 'Waits for your decision above',
    uploading: 'Uploading',
    savedVersion: 'Saved version',
    yourCopy: 'Your copy · {{time}}',
    empty: '(empty)',
    discardMine: 'Discard mine',
    useMine: 'Use my copy',
    discardTitle: 'Discard your copy?',
    discardMessage:
      'It is deleted from this phone for good. The server keeps what it has.',
    doneTitle: 'Everything is synced',
    doneGuidance:
      'Work that you do with no signal waits here until it reaches the server.',
  },
};
