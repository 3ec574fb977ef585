import { useMembers } from '../../api/members/queries';
import { createPendingItem } from '../../api/orders/itemMutations';
import { createOrderMutation } from '../../api/orders/mutations';
import { createOrderTarget } from '../../api/orders/orderMutation';
import {
  useSubmitMutation,
  type SubmitOutcome,
} from '../../api/useSubmitMutation';
import { useAccount, useStoreSelection } from '../../auth/session';
import { calculateTotal } from '../../domain/money';
import { UNSYNCED_NUMBER } from '../../domain/orders';
import type { OrderCreate, OrderDetail } from '../../http/generated';
import { useConnection } from '../../offline/contexts';
import type { NewOrderOutput } from './orderForm';

export type OrderLinks = Pick<
  OrderDetail,
  'callId' | 'warrantyOrderId' | 'warrantyOrderNumber'
>;

/** Queues the order, with the preview that the screens show until it syncs. */
export function useCreateOrder(): (
  id: string,
  values: NewOrderOutput,
  links?: OrderLinks,
) => Promise<SubmitOutcome> {
  const submitMutation = useSubmitMutation();
  const account = useAccount();
  const { storeId } = useStoreSelection();
  const { clock } = useConnection();
  const members = useMembers();

  return (
    id,
    { client, equipment: { isNew, ...equipment }, ...fields },
    links,
  ) => {
    const createdAt = clock.getCurrentTime().toISOString();
    const body: OrderCreate = {
      id,
      clientId: client.id,
      ...(isNew ? { equipment } : { equipmentId: equipment.id }),
      ...fields,
      callId: links?.callId,
      warrantyOrderId: links?.warrantyOrderId,
    };
    const preview: OrderDetail = {
      ...fields,
      ...links,
      id,
      number: UNSYNCED_NUMBER,
      storeId,
      clientId: client.id,
      client: {
        id: client.id,
        name: client.name,
        phone: client.phone,
        taxId: client.taxId,
      },
      clientEmail: client.email,
      clientAddress: client.address,
      equipmentId: equipment.id,
      equipment,
      technicianName:
        [account, ...members].find(member => member.id === fields.technicianId)
          ?.name ?? null,
      status: 'open',
      statusChangedAt: createdAt,
      stalled: false,
      hasShortage: false,
      items: fields.items.map(createPendingItem),
      totalCents: calculateTotal(fields.items),
      report: { text: '', locked: false, lockedAt: null, lockedBy: null },
      createdBy: { id: account.id, name: account.name },
      createdAt,
    };
    return submitMutation(createOrderMutation, {
      ...createOrderTarget(preview),
      body,
      preview,
    });
  };
}
