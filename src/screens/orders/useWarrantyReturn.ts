import { useState } from 'react';
import type { QueryState } from '../../api/useStoreQuery';
import { useEquipmentHistory } from '../../api/warranty/hooks';
import type {
  EarlierRepair,
  EquipmentHistory,
  LineItem,
} from '../../http/generated';
import type { ChosenEquipment } from './orderForm';

export interface WarrantyReturn {
  /** Undefined while there is no equipment to look up. */
  history: QueryState<EquipmentHistory> | undefined;
  /** The repair that covers the order; undefined unless the user chose a warranty return. */
  originalOrder: EarlierRepair | undefined;
  setIsReturn(isReturn: boolean): void;
  /** Zeroes the prices of a warranty return. The form keeps them, in case the user changes the choice. */
  applyPrices(items: LineItem[]): LineItem[];
}

export function useChosenEquipmentHistory(
  equipment: ChosenEquipment | null,
): WarrantyReturn['history'] {
  return useEquipmentHistory({
    id: equipment?.isNew ? undefined : equipment?.id,
    serial: equipment?.serial ?? null,
  });
}

export function useWarrantyReturn(
  equipment: ChosenEquipment | null,
): WarrantyReturn {
  const history = useChosenEquipmentHistory(equipment);
  // The choice names its repair, so that it does not carry over to other equipment.
  const [chosenOrderId, setChosenOrderId] = useState<string>();
  const coveringRepair = history?.data?.coveringRepair ?? undefined;
  const originalOrder =
    coveringRepair?.id === chosenOrderId ? coveringRepair : undefined;
  return {
    history,
    originalOrder,
    setIsReturn: isReturn =>
      setChosenOrderId(isReturn ? coveringRepair?.id : undefined),
    applyPrices: items =>
      originalOrder
        ? items.map(item => ({ ...item, unitPriceCents: 0 }))
        : items,
  };
}
