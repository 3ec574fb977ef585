import type { ReactNode } from 'react';
import { useOrder } from '../../api/orders/hooks';
import { useVisitSignatures } from '../../api/signatures/hooks';
import { useStoreSelection } from '../../auth/session';
import { SignatureCard } from './SignatureCard';
import type { SignatureTarget } from './SignatureForm';

interface VisitSignatureProps {
  appointmentId: string;
  orderId: string | null;
  storeId: string;
  clientName: string;
}

/** The check-out signature. It covers the visit's order too, if the phone has that order's total. */
export function VisitSignature({
  orderId,
  ...visit
}: VisitSignatureProps): ReactNode {
  return orderId ? (
    <OrderVisitCard {...visit} orderId={orderId} />
  ) : (
    <VisitCard {...visit} />
  );
}

function OrderVisitCard({
  orderId,
  ...visit
}: VisitSignatureProps & { orderId: string }): ReactNode {
  return <VisitCard {...visit} order={useOrder(orderId).data} />;
}

function VisitCard(
  visit: Omit<SignatureTarget, 'kind'> & { appointmentId: string },
): ReactNode {
  const { isConsolidated } = useStoreSelection();
  const signatures = useVisitSignatures(visit.appointmentId);
  return (
    <SignatureCard
      target={{ ...visit, kind: 'check_out' }}
      signature={signatures.at(-1)}
      canSign={!isConsolidated}
    />
  );
}
