import { v4 as createUuid } from 'uuid';
import type {
  ClientLinkRead,
  ReadyMailRead,
} from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';

export function buildReadyMail(
  fields: Partial<ReadyMailRead> = {},
): ReadyMailRead {
  return {
    recipient: 'helen@example.com',
    status: 'pending',
    requestedAt: new Date().toISOString(),
    attemptCount: 0,
    sentAt: null,
    ...fields,
  };
}

export function createDocumentRoutes(): FakeRoutes {
  const links = new Map<string, ClientLinkRead>();
  const mails = new Map<string, ReadyMailRead>();

  function shareLink(recordId: string): ClientLinkRead {
    const link = links.get(recordId) ?? {
      url: `https://api.example.com/track/${createUuid()}`,
      createdAt: new Date().toISOString(),
      expiresAt: null,
    };
    links.set(recordId, link);
    return link;
  }

  function revokeLink(recordId: string): void {
    links.delete(recordId);
  }

  return {
    getOrderLink: ({ path }) => ({ link: links.get(path.order_id) ?? null }),
    shareOrderLink: ({ path }) => shareLink(path.order_id),
    revokeOrderLink: ({ path }) => revokeLink(path.order_id),
    getQuoteLink: ({ path }) => ({ link: links.get(path.quote_id) ?? null }),
    shareQuoteLink: ({ path }) => shareLink(path.quote_id),
    revokeQuoteLink: ({ path }) => revokeLink(path.quote_id),
    getReadyMail: ({ path }) => ({ mail: mails.get(path.order_id) ?? null }),
    queueReadyMail({ path }) {
      const mail = buildReadyMail();
      mails.set(path.order_id, mail);
      return mail;
    },
  };
}
