/** Replaces the element that has `item.id`, or appends `item`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(existing => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

/** Keeps the last copy of each id, at the index of its first. */
export function deduplicateById<Item extends { id: string }>(
  items: readonly Item[],
): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}
