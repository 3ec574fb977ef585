/** How a feature describes its reads and queued writes. */

import type { TFunction } from 'i18next';
import type { ApiClient } from '../http/apiClient';
import type { Account } from '../http/generated';
import type { Formatter } from '../i18n/formatter';
import type { Lane } from '../offline/mutation';
import type { PlatformServices } from '../platform/services';
import type { StoreCache } from './StoreCache';

/** The unit of invalidation. The server's live events use the same names. */
export type Resource =
  | 'appointments'
  | 'calls'
  | 'clients'
  | 'counts'
  | 'devices'
  | 'finance'
  | 'goals'
  | 'members'
  | 'notifications'
  | 'orders'
  | 'products'
  | 'quotes'
  | 'reports'
  | 'sales'
  | 'services';

/** Spread it into the options of a generated function. */
export interface StoreRequest {
  client: ApiClient;
  headers: Record<string, string>;
}

export function createStoreRequest(
  client: ApiClient,
  storeId: string,
  idempotencyKey?: string,
): StoreRequest {
  const headers = { 'X-Store-Id': storeId };
  return {
    client,
    headers: idempotencyKey
      ? { ...headers, 'Idempotency-Key': idempotencyKey }
      : headers,
  };
}

export interface StoreQuery<Data> {
  key: [Resource, ...unknown[]];
  fetch(request: StoreRequest): Promise<{ data: Data }>;
  /** A transient result is not stored and leaves memory after a minute. */
  isTransient?: boolean;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ListFilter {
  search?: string;
}

export interface ListDefinition<
  Item extends { id: string },
  Filter extends ListFilter,
> {
  key: [Resource, string];
  fetchPage(
    request: StoreRequest,
    query: Filter & { cursor?: string; limit: number },
  ): Promise<{ data: Page<Item> }>;
  /** The server's filter, applied to cached and pending records. */
  createPredicate(filter: Filter): (item: Item) => boolean;
  /** The server's order. */
  compareItems(first: Item, second: Item): number;
  /** Set on an alphabetical list, whose search puts the names that start with the text first. */
  getSearchText?: (item: Item) => string;
}

export interface SendContext {
  request: StoreRequest;
  occurredAt: string;
  mutationId: string;
  platform: PlatformServices;
}

export interface MutationDescription {
  title: string;
  /** What the user entered, readable even if the server never takes it. */
  localText?: string;
  /** The same values in the server's version, after a conflict. */
  serverText?: string;
}

export interface MutationDefinition<Payload, Result, Current = Result> {
  /** Stored in the queue, so it never changes. */
  type: string;
  lane?: Lane;
  invalidates: Resource[];
  getDependencies(payload: Payload): { writes: string[]; requires: string[] };
  send(payload: Payload, context: SendContext): Promise<{ data: Result }>;
  /** Caches the response, so that the change stays visible once it leaves the queue. */
  storeResult(result: Result, cache: StoreCache, payload: Payload): void;
  /** `current` is the server's record from a 409. */
  describe(
    payload: Payload,
    t: TFunction,
    formatter: Formatter,
    current?: Current,
  ): MutationDescription;
  /** Returns the payload that overwrites `current`, or null if nothing can. */
  rebase?(payload: Payload, current: Current): Payload | null;
  /** Frees what the payload holds outside the queue, after a sync or a discard. */
  releasePayload?(payload: Payload, platform: PlatformServices): Promise<void>;
}

export interface OfflineFeature {
  mutations?: Array<MutationDefinition<unknown, unknown, unknown>>;
  /** Caches what the feature needs after a cold launch with no connection. */
  prefetch?(cache: StoreCache, account: Account): Promise<unknown>;
}
