import {
  listAppointmentSignatures,
  listOrderSignatures,
  type SignatureRead,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';

export interface Signature extends SignatureRead {
  /** The server does not have it yet. */
  isPending?: boolean;
}

export function createOrderSignaturesQuery(
  orderId: string,
): StoreQuery<Signature[]> {
  return {
    key: ['orders', 'signatures', orderId],
    fetch: request =>
      listOrderSignatures({ ...request, path: { order_id: orderId } }),
  };
}

export function createVisitSignaturesQuery(
  appointmentId: string,
): StoreQuery<Signature[]> {
  return {
    key: ['appointments', 'signatures', appointmentId],
    fetch: request =>
      listAppointmentSignatures({
        ...request,
        path: { appointment_id: appointmentId },
      }),
  };
}
