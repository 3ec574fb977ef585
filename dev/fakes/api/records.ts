/** Builders of valid records, for tests and for the fake API. */

import { v4 as createUuid } from 'uuid';
import type {
  Account,
  ClientDetail,
  OrderDetail,
  Permission,
  Role,
} from '../../../src/http/generated';
import openapi from '../../../server/openapi.json';

export const STORE_ID = 'store-1';
export const USER = { id: 'user-1', name: 'Marta Souza' };

export const ALL_PERMISSIONS = openapi.components.schemas.Permission
  .enum as Permission[];

export function buildAccount(
  role: Role = 'owner',
  permissions: Permission[] = ALL_PERMISSIONS,
): Account {
  return {
    ...USER,
    email: 'marta@example.com',
    role,
    permissions,
    commissionPct: 5,
    mfaEnabled: true,
    company: {
      id: 'company-1',
      name: 'Test Repairs',
      currency: 'USD',
      locale: 'en',
    },
    storeIds: [STORE_ID],
    stores: [
      {
        id: STORE_ID,
        companyId: 'company-1',
        name: 'Downtown',
        timeZone: 'America/New_York',
        address: null,
        phone: null,
        warrantyDays: 90,
      },
    ],
  };
}

export function buildClient(fields: Partial<ClientDetail> = {}): ClientDetail {
  return {
    id: createUuid(),
    storeId: STORE_ID,
    name: 'Helen Park',
    taxId: null,
    phone: null,
    email: null,
    address: null,
    createdAt: new Date().toISOString(),
    equipment: [],
    ...fields,
  };
}

export function buildOrder(fields: Partial<OrderDetail> = {}): OrderDetail {
  const createdAt = new Date().toISOString();
  return {
    id: createUuid(),
    number: 1,
    storeId: STORE_ID,
    clientId: 'client-1',
    client: { id: 'client-1', name: 'Helen Park', phone: null, taxId: null },
    clientEmail: null,
    clientAddress: null,
    equipmentId: 'equipment-1',
    equipment: {
      id: 'equipment-1',
      type: 'Washer',
      brand: 'Bosch',
      model: 'Serie 6',
      serial: null,
    },
    technicianId: null,
    technicianName: null,
    fault: 'Does not drain',
    priority: 'normal',
    status: 'open',
    statusChangedAt: createdAt,
    stalled: false,
    hasShortage: false,
    dueAt: null,
    totalCents: 0,
    items: [],
    report: { text: '', locked: false, lockedAt: null, lockedBy: null },
    createdBy: USER,
    createdAt,
    ...fields,
  };
}
