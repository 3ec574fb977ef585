import { normalizeIdentifier } from '../../domain/clients';
import {
  getEquipmentHistory,
  type EquipmentHistory,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';
import { useStoreQuery, type QueryState } from '../useStoreQuery';

/** `id` is absent for equipment that the server does not have. */
export interface EquipmentIdentity {
  id?: string;
  serial: string | null;
}

function createHistoryQuery(
  query: { serial: string } | { equipmentId?: string },
): StoreQuery<EquipmentHistory> {
  return {
    key: ['orders', 'equipmentHistory', query],
    fetch: request => getEquipmentHistory({ ...request, query }),
  };
}

/**
 * Looks up by serial where there is one, which also finds repairs made for an earlier owner.
 * Returns undefined for equipment with neither a serial nor an id.
 */
export function useEquipmentHistory(
  equipment: EquipmentIdentity,
): QueryState<EquipmentHistory> | undefined {
  const serial = normalizeIdentifier(equipment.serial);
  const isIdentified = serial !== '' || equipment.id !== undefined;
  const history = useStoreQuery(
    createHistoryQuery(serial ? { serial } : { equipmentId: equipment.id }),
    isIdentified,
  );
  return isIdentified ? history : undefined;
}

/** For a serial that is being typed: its partial values are not stored. */
export function useSerialSearch(text: string): QueryState<EquipmentHistory> {
  const serial = normalizeIdentifier(text);
  return useStoreQuery(
    {
      ...createHistoryQuery({ serial }),
      key: ['orders', 'serialSearch', serial],
      isTransient: true,
    },
    serial !== '',
  );
}
