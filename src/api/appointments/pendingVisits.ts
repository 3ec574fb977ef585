import type { TimeRange } from '../../domain/agenda';
import type { AppointmentRead } from '../../http/generated';
import type { QueueEntry } from '../../offline/mutation';
import { isMutationOf } from '../useSubmitMutation';
import {
  checkInMutation,
  checkOutMutation,
  type CheckInPayload,
  type CheckOutPayload,
} from './mutations';

type PendingAppointment = AppointmentRead & { isPending?: boolean };

/** Builds the appointment that the server creates when `original` is rescheduled to `slot`. */
export function createNextAppointment(
  original: AppointmentRead,
  slot: TimeRange & { id: string },
): AppointmentRead {
  return {
    ...original,
    ...slot,
    status: 'scheduled',
    hasOverlap: false,
    checkInAt: null,
    checkInLat: null,
    checkInLng: null,
    withoutLocation: false,
  };
}

function getCheckInChanges({
  payload: { coordinates },
  occurredAt,
}: QueueEntry<CheckInPayload>): Partial<AppointmentRead> {
  return {
    status: 'checked_in',
    checkInAt: occurredAt,
    checkInLat: coordinates?.latitude ?? null,
    checkInLng: coordinates?.longitude ?? null,
    withoutLocation: coordinates === null,
  };
}

function getCheckOutChanges({
  payload,
  occurredAt,
}: QueueEntry<CheckOutPayload>): Partial<AppointmentRead> {
  return {
    status: 'checked_out',
    hasOverlap: false,
    checkOutAt: occurredAt,
    outcome: payload.outcome,
    note: payload.note,
    nextAppointmentId: payload.nextAppointment?.id ?? null,
  };
}

/**
 * Applies queued check-ins and check-outs, and appends the appointments that they create.
 * Of several appointments with one id, the last wins.
 */
export function applyPendingVisitMutations(
  appointments: AppointmentRead[],
  mutations: QueueEntry[],
): PendingAppointment[] {
  const appointmentsById = new Map<string, PendingAppointment>(
    appointments.map(appointment => [appointment.id, appointment]),
  );

  function applyChanges(
    id: string,
    expectedStatus: AppointmentRead['status'],
    changes: Partial<AppointmentRead>,
  ): void {
    const appointment = appointmentsById.get(id);
    if (appointment?.status === expectedStatus) {
      appointmentsById.set(id, { ...appointment, ...changes, isPending: true });
    }
  }

  for (const entry of mutations) {
    if (isMutationOf(entry, checkInMutation)) {
      applyChanges(
        entry.payload.appointmentId,
        'scheduled',
        getCheckInChanges(entry),
      );
    } else if (isMutationOf(entry, checkOutMutation)) {
      const { appointmentId, nextAppointment } = entry.payload;
      applyChanges(appointmentId, 'checked_in', getCheckOutChanges(entry));
      if (nextAppointment && !appointmentsById.has(nextAppointment.id)) {
        appointmentsById.set(nextAppointment.id, {
          ...nextAppointment,
          isPending: true,
        });
      }
    }
  }
  return [...appointmentsById.values()];
}
