import type {
  CallContactCreate,
  CallContactRead,
  CallDetail,
  ClientDetail,
} from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { buildClient, STORE_ID, USER } from '../records';
import { Table } from '../Table';

function buildContact(
  callId: string,
  { at, ...fields }: CallContactCreate,
): CallContactRead {
  return { ...fields, callId, at: at ?? new Date().toISOString(), user: USER };
}

export function buildCall(
  client: ClientDetail,
  fields: Partial<CallDetail> = {},
): CallDetail {
  const createdAt = new Date().toISOString();
  return {
    id: 'call-1',
    storeId: STORE_ID,
    clientId: client.id,
    client,
    subject: 'Washer does not drain',
    status: 'open',
    channel: 'phone',
    contactCount: 1,
    lastContactAt: createdAt,
    orderId: null,
    orderNumber: null,
    createdAt,
    contacts: [],
    quotes: [],
    ...fields,
  };
}

export function createClientRoutes(
  clients = new Table<ClientDetail>(),
  calls = new Table<CallDetail>(),
): FakeRoutes {
  return {
    listClients: () => clients.getPage(),
    listDuplicateClients: () => [],
    getClient: ({ path }) => clients.get(path.client_id),
    createClient: ({ body }) => clients.insert(buildClient(body)),
    editClient: ({ path, body }) =>
      clients.update(path.client_id, body.changes),
    createEquipment: ({ path: { client_id: clientId }, body }) =>
      clients.update(clientId, {
        equipment: [
          ...clients.get(clientId).equipment,
          { brand: '', model: '', serial: null, clientId, ...body },
        ],
      }),
    editEquipment: ({ path, body }) =>
      clients.update(path.client_id, {
        equipment: clients
          .get(path.client_id)
          .equipment.map(item =>
            item.id === path.equipment_id ? { ...item, ...body.changes } : item,
          ),
      }),
    getEquipmentHistory: () => ({
      equipment: [],
      repairs: [],
      coveringRepair: null,
    }),
    listCalls: () => calls.getPage(),
    getCall: ({ path }) => calls.get(path.call_id),
    createCall: ({ body: { id, clientId, subject, channel, note } }) =>
      calls.insert(
        buildCall(clients.get(clientId), {
          id,
          subject,
          channel,
          contacts: [buildContact(id, { id, channel, note: note ?? '' })],
        }),
      ),
    addCallContact: ({ path: { call_id: callId }, body }) =>
      calls.update(callId, {
        contacts: [buildContact(callId, body), ...calls.get(callId).contacts],
      }),
    closeCall: ({ path }) => calls.update(path.call_id, { status: 'closed' }),
  };
}
