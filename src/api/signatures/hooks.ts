import { useMemo } from 'react';
import type { OrderSummary } from '../../http/generated';
import { applyRecordMutations } from '../recordLists';
import { useOrderRecords } from '../useOrderRecords';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { usePendingMutations } from '../useSubmitMutation';
import { SIGNATURE_MUTATIONS } from './mutations';
import {
  createOrderSignaturesQuery,
  createVisitSignaturesQuery,
  type Signature,
} from './queries';

/** Oldest first, pending ones included. `totalChanged` compares with the given `totalCents`. */
export function useOrderSignatures({
  id,
  totalCents,
}: Pick<OrderSummary, 'id' | 'totalCents'>): QueryState<Signature[]> {
  const state = useOrderRecords(
    id,
    createOrderSignaturesQuery(id),
    SIGNATURE_MUTATIONS,
  );
  const signatures = state.data;
  const data = useMemo(
    () =>
      signatures?.map(signature => ({
        ...signature,
        totalChanged: signature.totalCents !== totalCents,
      })),
    [signatures, totalCents],
  );
  return { ...state, data };
}

/** Oldest first, pending ones included. */
export function useVisitSignatures(appointmentId: string): Signature[] {
  const { data } = useStoreQuery(createVisitSignaturesQuery(appointmentId));
  return applyRecordMutations(
    data ?? [],
    usePendingMutations(),
    SIGNATURE_MUTATIONS,
  ).filter(signature => signature.appointmentId === appointmentId);
}
