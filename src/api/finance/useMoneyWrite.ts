import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../auth/session';
import { ApiError, getProblem } from '../../http/ApiError';
import { useConnection, useOfflineStore } from '../../offline/contexts';
import { usePlatform } from '../../platform/services';
import { createStoreRequest } from '../definitions';
import { useStoreCache } from '../StoreCache';
import type { OnlineWrite } from '../useOnlineWrite';
import { WriteJournal, type UnconfirmedWrite } from './WriteJournal';

export type MoneyWriteType = 'settlement' | 'deposit' | 'sale' | 'entry';

export interface MoneyWrite<Input, Result> extends OnlineWrite<Input, Result> {
  /** Part of the storage key, so it never changes. */
  type: MoneyWriteType;
}

export interface ResendableWrite<Result> {
  type: MoneyWriteType;
  summary: string;
  resend(): Promise<Result>;
}

export interface MoneyWriter<Input, Result> {
  send(input: Input, summary: string): Promise<Result>;
  /** The write whose response was lost. It must be resent before `send` accepts another. */
  unconfirmed: ResendableWrite<Result> | null;
}

/**
 * Sends a write that must never be applied twice. Without a response it stays stored, per user,
 * store and type, with its ids and idempotency key, through a restart and a sign-out.
 */
export function useMoneyWrite<Input, Result>(
  write: MoneyWrite<Input, Result>,
): MoneyWriter<Input, Result> {
  const { client, account } = useSession();
  const { storage } = usePlatform();
  const { connectivity } = useConnection();
  const { lastWriteResult } = useOfflineStore();
  const cache = useStoreCache();
  const storageKey = `money-write:v1:${account.id}:${cache.storeId}:${write.type}`;
  const journal = new WriteJournal(storage, storageKey, sendRequest);
  // The query shares the stored write between all mounted screens.
  const { data: storedWrite, refetch } = useQuery({
    queryKey: [storageKey],
    queryFn: () => journal.readUnconfirmed(),
    staleTime: 'static',
    meta: { isTransient: true },
  });

  async function sendRequest({
    input,
    idempotencyKey,
  }: UnconfirmedWrite<Input>): Promise<Result> {
    try {
      const { data } = await write.send(
        input,
        createStoreRequest(client, cache.storeId, idempotencyKey),
      );
      write.storeResult?.(data, cache);
      lastWriteResult.setValue(data);
      cache.invalidate(write.invalidates);
      return data;
    } catch (error) {
      // A refusal can mean that the cached balance is out of date.
      if (getProblem(error)) {
        cache.invalidate(write.invalidates);
      }
      throw error;
    }
  }

  /** Does not wait for the read, so that a form is closed before it would be shown again. */
  function reloadStoredWrite(): void {
    refetch();
  }

  return {
    async send(input, summary) {
      // A write that is never sent cannot have been applied, so it is not stored.
      if (!connectivity.isOnline.getValue()) {
        throw new ApiError(null);
      }
      return journal.sendNew(input, summary).finally(reloadStoredWrite);
    },
    unconfirmed: storedWrite
      ? {
          type: write.type,
          summary: storedWrite.summary,
          resend: () =>
            journal.sendStored(storedWrite).finally(reloadStoredWrite),
        }
      : null,
  };
}
