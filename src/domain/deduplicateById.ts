/** Keeps the last copy of each id, at the index of its first. */
export function deduplicateById<Item extends { id: string }>(
  items: readonly Item[],
): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}
