import { useStoreSelection } from '../../auth/session';
import { isActiveStatus } from '../../domain/orderStatus';
import type { OrderSummary } from '../../http/generated';

export function useCanEditOrder(order: OrderSummary): boolean {
  return !useStoreSelection().isConsolidated && isActiveStatus(order.status);
}
