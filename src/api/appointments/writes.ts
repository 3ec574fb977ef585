import {
  cancelAppointment,
  createAppointment,
  editAppointment,
  type AppointmentCreate,
  type AppointmentEdit,
  type AppointmentRead,
} from '../../http/generated';
import type { OnlineWrite } from '../useOnlineWrite';
import { storeAppointment } from './queries';

export const bookAppointmentWrite: OnlineWrite<
  AppointmentCreate,
  AppointmentRead
> = {
  invalidates: ['appointments', 'orders'],
  send: (body, request) => createAppointment({ ...request, body }),
  storeResult: storeAppointment,
};

export const editAppointmentWrite: OnlineWrite<
  { appointmentId: string; edit: AppointmentEdit },
  AppointmentRead
> = {
  invalidates: ['appointments'],
  send: ({ appointmentId, edit }, request) =>
    editAppointment({
      ...request,
      path: { appointment_id: appointmentId },
      body: edit,
    }),
  storeResult: storeAppointment,
};

export const cancelAppointmentWrite: OnlineWrite<string, AppointmentRead> = {
  invalidates: ['appointments'],
  send: (appointmentId, request) =>
    cancelAppointment({ ...request, path: { appointment_id: appointmentId } }),
  storeResult: storeAppointment,
};
