import type { ReactNode } from 'react';

export function VisitSignature(_props: {
  appointmentId: string;
  orderId: string | null;
  storeId: string;
  clientName: string;
}): ReactNode {
  return null;
}
