import type { TFunction } from 'i18next';
import type { TimeEntry } from '../../api/timeEntries/queries';
import { getEquipmentName, UNSYNCED_NUMBER } from '../../domain/orders';

/** Returns "#1042 · Bosch Serie 6", or as much of it as the phone knows. */
export function describeEntryOrder({ order }: TimeEntry, t: TFunction): string {
  if (!order) {
    return t('fieldWork.time.reassignedOrder');
  }
  const equipmentName = getEquipmentName(order.equipment);
  return order.number === UNSYNCED_NUMBER
    ? equipmentName
    : `#${order.number} · ${equipmentName}`;
}
