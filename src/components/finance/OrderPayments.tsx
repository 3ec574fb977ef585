import type { ReactNode } from 'react';
import type { OrderDetail } from '../../http/generated';

export function OrderPayments(_props: { order: OrderDetail }): ReactNode {
  return null;
}
