import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';

/** Overlays build new objects on each change of the queue. Reusing equal ones spares their rows a render. */
export function useStableItems<Item extends { id: string }>(
  items: Item[],
): Item[] {
  const itemsById = useRef(new Map<string, Item>());
  return useMemo(() => {
    const stableItems = items.map(item =>
      replaceEqualDeep(itemsById.current.get(item.id), item),
    );
    itemsById.current = new Map(stableItems.map(item => [item.id, item]));
    return stableItems;
  }, [items]);
}
