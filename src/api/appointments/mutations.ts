import type { TFunction } from 'i18next';
import {
  checkInVisit,
  checkOutVisit,
  type AppointmentRead,
  type VisitCheckOutResult,
  type VisitOutcome,
} from '../../http/generated';
import type { Formatter } from '../../i18n/formatter';
import type { Coordinates } from '../../platform/location';
import type { MutationDefinition } from '../definitions';
import { storeAppointment } from './queries';

interface VisitTarget {
  appointmentId: string;
  /** Names the visit on the Sync screen, even after the user has lost access to it. */
  clientName: string;
}

export interface CheckInPayload extends VisitTarget {
  coordinates: Coordinates | null;
}

export interface CheckOutPayload extends VisitTarget {
  outcome: VisitOutcome;
  note: string | null;
  /** For `rescheduled`: the new appointment as the screens show it until it syncs. */
  nextAppointment: AppointmentRead | null;
}

function joinLines(lines: Array<string | null>): string {
  return lines.filter(Boolean).join('\n');
}

function describeAppointment(
  { status, outcome, checkInAt, checkOutAt, note }: AppointmentRead,
  t: TFunction,
  { formatDateTime }: Formatter,
): string {
  const changedAt = checkOutAt ?? checkInAt;
  return joinLines([
    outcome ? t(`agenda.outcomes.${outcome}`) : t(`agenda.status.${status}`),
    changedAt && formatDateTime(changedAt),
    note,
  ]);
}

export const checkInMutation: MutationDefinition<
  CheckInPayload,
  AppointmentRead
> = {
  type: 'appointment.checkIn',
  invalidates: ['appointments'],
  getDependencies: ({ appointmentId }) => ({
    writes: [`appointment:${appointmentId}:checkIn`],
    requires: [`appointment:${appointmentId}`],
  }),
  send: ({ appointmentId, coordinates }, { request, occurredAt }) =>
    checkInVisit({
      ...request,
      path: { appointment_id: appointmentId },
      body: {
        lat: coordinates?.latitude,
        lng: coordinates?.longitude,
        occurredAt,
      },
    }),
  storeResult: storeAppointment,
  describe: ({ clientName, coordinates }, t, formatter, current) => ({
    title: t('agenda.sync.checkIn', { client: clientName }),
    localText: t(
      coordinates ? 'agenda.withLocation' : 'agenda.withoutLocation',
    ),
    serverText: current && describeAppointment(current, t, formatter),
  }),
};

export const checkOutMutation: MutationDefinition<
  CheckOutPayload,
  VisitCheckOutResult,
  AppointmentRead
> = {
  type: 'appointment.checkOut',
  invalidates: ['appointments', 'orders'],
  getDependencies: ({ appointmentId, nextAppointment }) => ({
    writes: nextAppointment ? [`appointment:${nextAppointment.id}`] : [],
    requires: [
      `appointment:${appointmentId}`,
      `appointment:${appointmentId}:checkIn`,
    ],
  }),
  send: (
    { appointmentId, outcome, note, nextAppointment },
    { request, occurredAt },
  ) =>
    checkOutVisit({
      ...request,
      path: { appointment_id: appointmentId },
      body: {
        outcome,
        note,
        occurredAt,
        nextAppointment: nextAppointment && {
          id: nextAppointment.id,
          startAt: nextAppointment.startAt,
          endAt: nextAppointment.endAt,
        },
      },
    }),
  storeResult({ nextAppointment, ...appointment }, cache) {
    storeAppointment(appointment, cache);
    if (nextAppointment) {
      storeAppointment(nextAppointment, cache);
    }
  },
  describe: (
    { clientName, outcome, note, nextAppointment },
    t,
    formatter,
    current,
  ) => ({
    title: t('agenda.sync.checkOut', { client: clientName }),
    localText: joinLines([
      t(`agenda.outcomes.${outcome}`),
      nextAppointment && formatter.formatDateTime(nextAppointment.startAt),
      note,
    ]),
    serverText: current && describeAppointment(current, t, formatter),
  }),
};
