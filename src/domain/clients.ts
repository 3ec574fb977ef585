import type { ClientRead } from '../http/generated';
import { buildSearchText } from './search';

/** The fields that identify a client. */
export type IdentifierField = 'phone' | 'taxId';

/** Ignores case, spaces and punctuation, as the server does for phones, tax IDs and serials. */
export function normalizeIdentifier(value: string | null): string {
  return buildSearchText([], [value]);
}

/** Returns the clients whose `field` equals `value` whole. An empty value matches none. */
export function findDuplicateClients<
  Client extends Pick<ClientRead, IdentifierField>,
>(clients: readonly Client[], field: IdentifierField, value: string): Client[] {
  const identifier = normalizeIdentifier(value);
  return identifier === ''
    ? []
    : clients.filter(
        client => normalizeIdentifier(client[field]) === identifier,
      );
}
