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
