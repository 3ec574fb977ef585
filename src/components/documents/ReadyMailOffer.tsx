import type { ReactNode } from 'react';
import type { OrderDetail } from '../../http/generated';

export function ReadyMailOffer(_props: { order: OrderDetail }): ReactNode {
  return null;
}
