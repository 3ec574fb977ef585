import type { AppointmentRead } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';
import { buildClient, STORE_ID, USER } from '../records';
import { Table } from '../Table';

export function buildAppointment(
  fields: Partial<AppointmentRead> = {},
): AppointmentRead {
  const { id, name, phone, address } = buildClient();
  return {
    id: 'appointment-1',
    storeId: STORE_ID,
    userId: USER.id,
    userName: USER.name,
    clientId: id,
    client: { id, name, phone, address },
    orderId: null,
    order: null,
    status: 'scheduled',
    startAt: '2027-01-12T14:00:00Z',
    endAt: '2027-01-12T15:00:00Z',
    hasOverlap: false,
    instructions: null,
    checkInAt: null,
    checkInLat: null,
    checkInLng: null,
    withoutLocation: false,
    checkOutAt: null,
    outcome: null,
    note: null,
    nextAppointmentId: null,
    ...fields,
  };
}

export function createAgendaRoutes(
  appointments: AppointmentRead[] = [],
): FakeRoutes {
  const table = new Table<AppointmentRead>();
  appointments.forEach(appointment => table.insert(appointment));
  return {
    listAppointments: () => table.getPage(),
    listAppointmentOverlaps: () => [],
    getAppointment: ({ path }) => table.get(path.appointment_id),
    createAppointment: ({ body }) => table.insert(buildAppointment(body)),
    editAppointment: ({ path, body }) =>
      table.update(path.appointment_id, body.changes),
    cancelAppointment: ({ path }) =>
      table.update(path.appointment_id, { status: 'cancelled' }),
    checkInVisit: ({ path, body }) =>
      table.update(path.appointment_id, {
        status: 'checked_in',
        checkInAt: body.occurredAt,
        checkInLat: body.lat ?? null,
        checkInLng: body.lng ?? null,
        withoutLocation: body.lat === undefined,
      }),
    checkOutVisit: ({ path, body }) => ({
      ...table.update(path.appointment_id, {
        status: 'checked_out',
        checkOutAt: body.occurredAt,
        outcome: body.outcome,
        note: body.note,
      }),
      nextAppointment: body.nextAppointment
        ? table.insert(buildAppointment(body.nextAppointment))
        : null,
    }),
  };
}
