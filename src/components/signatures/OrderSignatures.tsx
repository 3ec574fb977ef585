import type { ReactNode } from 'react';
import { useOrderSignatures } from '../../api/signatures/hooks';
import { useStoreSelection } from '../../auth/session';
import { UNFINISHED_STATUSES } from '../../domain/orderStatus';
import type {
  OrderStatus,
  OrderSummary,
  SignatureKind,
} from '../../http/generated';
import { SignatureCard } from './SignatureCard';

/** The statuses in which an order offers each kind. A check-out is signed on its visit. */
const SIGNING_STATUSES: Array<[SignatureKind, readonly OrderStatus[]]> = [
  ['delivery', ['ready', 'delivered']],
  ['check_out', []],
  ['intake', UNFINISHED_STATUSES],
];

/** The latest signature of each kind, and the one that the order's status asks for. */
export function OrderSignatures({ order }: { order: OrderSummary }): ReactNode {
  const { isConsolidated } = useStoreSelection();
  const signatures = useOrderSignatures(order).data ?? [];
  return SIGNING_STATUSES.map(([kind, statuses]) => (
    <SignatureCard
      key={kind}
      target={{
        kind,
        order,
        storeId: order.storeId,
        clientName: order.client.name,
      }}
      signature={signatures.filter(signature => signature.kind === kind).at(-1)}
      canSign={!isConsolidated && statuses.includes(order.status)}
    />
  ));
}
