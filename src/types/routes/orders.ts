import type {
  ClientRead,
  OrderDetail,
  OrderEquipment,
} from '../../http/generated';

export type OrderTabName = 'summary' | 'items' | 'photos' | 'time' | 'report';

export interface OrdersTabParams {
  attention?: 'late' | 'stalled' | 'unassigned';
}

/** The client that a form starts with. */
export type ClientParam = Omit<ClientRead, 'storeId' | 'createdAt'>;

export type OrderRoutes = {
  OrderDetail: { orderId: string; tab?: OrderTabName };
  EditOrder: { order: OrderDetail };
  NewOrder:
    | {
        client?: ClientParam;
        /** A record of `client`. */
        equipment?: OrderEquipment;
        /** The open call of `client` that saving converts. */
        call?: { id: string; subject: string };
      }
    | undefined;
};
