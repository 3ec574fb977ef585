import { useQuery } from '@tanstack/react-query';
import {
  getReadyMail,
  queueReadyMail,
  type ReadyMailRead,
  type ReadyMailState,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';
import { useStoreCache } from '../StoreCache';
import { useOnlineWrite } from '../useOnlineWrite';

// The server's first attempt follows the request at once; its retries are a minute or more apart.
const FIRST_ATTEMPT_POLL_MS = 2000;
const RETRY_POLL_MS = 60_000;

function createReadyMailQuery(orderId: string): StoreQuery<ReadyMailState> {
  return {
    key: ['orders', 'readyMail', orderId],
    fetch: request => getReadyMail({ ...request, path: { order_id: orderId } }),
  };
}

function getPollInterval(
  mail: ReadyMailRead | null | undefined,
): number | false {
  if (mail?.status !== 'pending') {
    return false;
  }
  return mail.attemptCount === 0 ? FIRST_ATTEMPT_POLL_MS : RETRY_POLL_MS;
}

/** Null if no mail was requested, and undefined until that is known. */
export function useReadyMail(
  orderId: string,
): ReadyMailRead | null | undefined {
  return useQuery({
    ...useStoreCache().getQueryOptions(createReadyMailQuery(orderId)),
    refetchInterval: query => getPollInterval(query.state.data?.mail),
  }).data?.mail;
}

export function useRequestReadyMail(
  orderId: string,
): () => Promise<ReadyMailRead> {
  return useOnlineWrite<void, ReadyMailRead>({
    invalidates: [],
    send: (_input, request) =>
      queueReadyMail({ ...request, path: { order_id: orderId } }),
    storeResult: (mail, cache) =>
      cache.setData(createReadyMailQuery(orderId), { mail }),
  });
}
