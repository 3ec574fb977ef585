import type { Visit } from '../../domain/agenda';
import type { ClientParam } from './orders';

export type AgendaRoutes = {
  Visit: { appointmentId: string };
  CheckOut: { visit: Visit };
  EditAppointment: { visit: Visit };
  NewAppointment:
    | {
        client?: ClientParam;
        orderId?: string;
        technicianId?: string;
        day?: string;
      }
    | undefined;
};
