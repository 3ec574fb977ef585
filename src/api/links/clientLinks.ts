import {
  getOrderLink,
  getQuoteLink,
  revokeOrderLink,
  revokeQuoteLink,
  shareOrderLink,
  shareQuoteLink,
  type ClientLinkRead,
  type ClientLinkState,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';
import type { OnlineWrite } from '../useOnlineWrite';

/** The requests on one record's link. */
export interface ClientLinkApi {
  query: StoreQuery<ClientLinkState>;
  /** Returns the active link if there is one. */
  createWrite: OnlineWrite<void, ClientLinkRead>;
  revokeWrite: OnlineWrite<void, unknown>;
}

function createLinkApi(
  { key, fetch }: StoreQuery<ClientLinkState>,
  createLink: ClientLinkApi['createWrite']['send'],
  revokeLink: ClientLinkApi['revokeWrite']['send'],
): ClientLinkApi {
  // The URL holds a secret token, so it is never written to the phone's storage.
  const query = { key, fetch, isTransient: true };
  return {
    query,
    createWrite: {
      invalidates: [],
      send: createLink,
      storeResult: (link, cache) => cache.setData(query, { link }),
    },
    revokeWrite: {
      invalidates: [],
      send: revokeLink,
      storeResult: (_result, cache) => cache.setData(query, { link: null }),
    },
  };
}

export function createOrderLinkApi(orderId: string): ClientLinkApi {
  const path = { order_id: orderId };
  return createLinkApi(
    {
      key: ['orders', 'link', orderId],
      fetch: request => getOrderLink({ ...request, path }),
    },
    (_input, request) => shareOrderLink({ ...request, path }),
    (_input, request) => revokeOrderLink({ ...request, path }),
  );
}

export function createQuoteLinkApi(quoteId: string): ClientLinkApi {
  const path = { quote_id: quoteId };
  return createLinkApi(
    {
      key: ['quotes', 'link', quoteId],
      fetch: request => getQuoteLink({ ...request, path }),
    },
    (_input, request) => shareQuoteLink({ ...request, path }),
    (_input, request) => revokeQuoteLink({ ...request, path }),
  );
}
