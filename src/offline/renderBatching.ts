import { defaultScheduler, notifyManager } from '@tanstack/react-query';
import type { MutationQueue } from './MutationQueue';

const RENDER_INTERVAL_MS = 250;

/**
 * While `queue` replays a backlog, screens render its progress once per `RENDER_INTERVAL_MS`
 * instead of after each mutation. It delays react-query's notifications, which `useQueueEntries`
 * uses too, so a screen sees the cache and the queue change together.
 *
 * Returns the function that restores the default scheduler.
 */
export function startRenderBatching(queue: MutationQueue): () => void {
  const notifications: Array<() => void> = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let entryCount = queue.entries.getValue().length;

  function flushNotifications(): void {
    clearTimeout(timer);
    timer = undefined;
    notifications.splice(0).forEach(notify => notify());
  }

  notifyManager.setScheduler(notify => {
    if (queue.isReplayingBacklog()) {
      notifications.push(notify);
      timer ??= setTimeout(flushNotifications, RENDER_INTERVAL_MS);
    } else {
      defaultScheduler(notify);
    }
  });

  // A new mutation renders at once: the user's next edit is built from what the screen shows.
  const unsubscribe = queue.entries.subscribe(() => {
    const previousCount = entryCount;
    entryCount = queue.entries.getValue().length;
    if (entryCount > previousCount) {
      defaultScheduler(flushNotifications);
    }
  });

  return () => {
    unsubscribe();
    notifyManager.setScheduler(defaultScheduler);
    flushNotifications();
  };
}
