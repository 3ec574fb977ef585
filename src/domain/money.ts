import { toThousandths } from './quantity';

export const MAX_CENTS = 99_999_999_999;

export interface PricedLine {
  qty: number;
  unitPriceCents: number;
}

/**
 * Rounds half away from zero. The server's `core/money.py` has the same rule;
 * `rule-cases.json` tests both.
 */
export function calculateLineTotal({
  qty,
  unitPriceCents,
}: PricedLine): number {
  // The product can pass Number.MAX_SAFE_INTEGER.
  const product = BigInt(toThousandths(qty)) * BigInt(unitPriceCents);
  const half = product < 0n ? -500n : 500n;
  return Number((product + half) / 1000n);
}

export function calculateTotal(lines: readonly PricedLine[]): number {
  return lines.reduce((total, line) => total + calculateLineTotal(line), 0);
}
