import type { OrderDetail } from '../../http/generated';
import type { SheetAction } from '../ui/ActionSheet';

export function useOrderShareActions(_order: OrderDetail): SheetAction[] {
  return [];
}
