import { useEffect, useRef } from 'react';
import { changeStatusMutation } from '../../api/orders/mutations';
import { isMutationOf, usePendingMutations } from '../../api/useSubmitMutation';
import { useIsOnline } from '../../offline/contexts';

/**
 * Calls `onOffer` once, when a delivery made on this phone has produced `receivableId`.
 * A delivery that waits for a connection gets no offer, since it can sync at any later time.
 */
export function useDeliveryOffer(
  orderId: string,
  receivableId: string | null,
  onOffer: (receivableId: string) => void,
): void {
  const isOnline = useIsOnline();
  const isDelivering = usePendingMutations().some(
    entry =>
      isMutationOf(entry, changeStatusMutation) &&
      entry.payload.orderId === orderId &&
      entry.payload.body.status === 'delivered',
  );
  const wasDelivering = useRef(isDelivering);
  const isOfferPending = useRef(false);

  useEffect(() => {
    const hasDeliveryStarted = isDelivering && !wasDelivering.current;
    wasDelivering.current = isDelivering;
    isOfferPending.current =
      isOnline && (isOfferPending.current || hasDeliveryStarted);
    if (isOfferPending.current && receivableId) {
      isOfferPending.current = false;
      onOffer(receivableId);
    }
  }, [isDelivering, isOnline, receivableId, onOffer]);
}
