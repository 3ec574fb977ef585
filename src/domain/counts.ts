import type { CountLineRead } from '../http/generated';
import { addQuantities } from './quantity';

export const MAX_COUNT_LINES = 5000;

/** Until the server has the count, `expected` is the balance that the phone knew at `countedAt`. */
export type CountLine = CountLineRead;

export function calculateDifference({ counted, expected }: CountLine): number {
  return addQuantities(counted, -expected);
}

export function changesBalance(line: CountLine): boolean {
  return !line.isSuperseded && calculateDifference(line) !== 0;
}

/** Replaces the line of the same product in its position, or puts `line` first. */
export function upsertLine(lines: CountLine[], line: CountLine): CountLine[] {
  return lines.some(({ productId }) => productId === line.productId)
    ? lines.map(existing =>
        existing.productId === line.productId ? line : existing,
      )
    : [line, ...lines];
}

/** Differences first, then superseded lines, then matches. */
export function sortLinesForReview(lines: CountLine[]): CountLine[] {
  return [...lines].sort(
    (first, second) =>
      Number(changesBalance(second)) - Number(changesBalance(first)) ||
      Number(second.isSuperseded) - Number(first.isSuperseded),
  );
}
