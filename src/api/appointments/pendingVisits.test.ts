import { buildAppointment } from '../../../dev/fakes/api/routes/agenda';
import type { QueueEntry } from '../../offline/mutation';
import { checkInMutation, checkOutMutation } from './mutations';
import {
  applyPendingVisitMutations,
  createNextAppointment,
} from './pendingVisits';

const appointment = buildAppointment();
const target = {
  appointmentId: appointment.id,
  clientName: appointment.client.name,
};
const nextAppointment = createNextAppointment(appointment, {
  id: 'next',
  startAt: '2027-01-13T14:00:00Z',
  endAt: '2027-01-13T15:00:00Z',
});
const checkIn = {
  type: checkInMutation.type,
  occurredAt: '2027-01-12T14:05:00Z',
  payload: { ...target, coordinates: null },
} as QueueEntry;
const checkOut = {
  type: checkOutMutation.type,
  occurredAt: '2027-01-12T14:50:00Z',
  payload: { ...target, outcome: 'rescheduled', note: null, nextAppointment },
} as QueueEntry;

it('shows a check-in without coordinates as without location', () => {
  expect(applyPendingVisitMutations([appointment], [checkIn])).toMatchObject([
    {
      status: 'checked_in',
      checkInAt: checkIn.occurredAt,
      withoutLocation: true,
      isPending: true,
    },
  ]);
});

it('appends the appointment that a rescheduling creates', () => {
  expect(
    applyPendingVisitMutations([appointment], [checkIn, checkOut]),
  ).toMatchObject([
    {
      status: 'checked_out',
      outcome: 'rescheduled',
      nextAppointmentId: 'next',
    },
    { id: 'next', status: 'scheduled', isPending: true },
  ]);
});

it('is idempotent', () => {
  const visits = applyPendingVisitMutations([appointment], [checkIn, checkOut]);
  expect(applyPendingVisitMutations(visits, [checkIn, checkOut])).toEqual(
    visits,
  );
});

it('keeps the server version of a visit that was cancelled meanwhile', () => {
  const cancelled = buildAppointment({ status: 'cancelled' });
  expect(applyPendingVisitMutations([cancelled], [checkIn])).toEqual([
    cancelled,
  ]);
});
