import type { ClientParam } from './orders';

export type AgendaRoutes = {
  Visit: { appointmentId: string };
  NewAppointment:
    | {
        client?: ClientParam;
        orderId?: string;
        technicianId?: string;
        day?: string;
      }
    | undefined;
};
