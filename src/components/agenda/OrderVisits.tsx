import type { ReactNode } from 'react';
import type { OrderDetail } from '../../http/generated';

export function OrderVisits(_props: { order: OrderDetail }): ReactNode {
  return null;
}
