import type { Edit } from '../../domain/edits';
import {
  createEquipment,
  editClient,
  editEquipment,
  type ClientChanges,
  type ClientDetail,
  type EquipmentChanges,
  type EquipmentCreate,
} from '../../http/generated';
import type { OnlineWrite } from '../useOnlineWrite';
import { storeClient } from './mutations';

type ClientWrite<Input> = OnlineWrite<
  Input & { clientId: string },
  ClientDetail
>;

export const editClientWrite: ClientWrite<{ edit: Edit<ClientChanges> }> = {
  // These records carry the client's name and phone.
  invalidates: [
    'clients',
    'orders',
    'calls',
    'quotes',
    'appointments',
    'sales',
    'finance',
  ],
  send: ({ clientId, edit }, request) =>
    editClient({ ...request, path: { client_id: clientId }, body: edit }),
  storeResult: storeClient,
};

export const createEquipmentWrite: ClientWrite<{ equipment: EquipmentCreate }> =
  {
    invalidates: ['clients', 'orders'],
    send: ({ clientId, equipment }, request) =>
      createEquipment({
        ...request,
        path: { client_id: clientId },
        body: equipment,
      }),
    storeResult: storeClient,
  };

export const editEquipmentWrite: ClientWrite<{
  equipmentId: string;
  edit: Edit<EquipmentChanges>;
}> = {
  invalidates: ['clients', 'orders', 'quotes', 'appointments'],
  send: ({ clientId, equipmentId, edit }, request) =>
    editEquipment({
      ...request,
      path: { client_id: clientId, equipment_id: equipmentId },
      body: edit,
    }),
  storeResult: storeClient,
};
