/** A quantity has up to 3 decimal places. Arithmetic on it uses integer thousandths. */

export const MAX_QUANTITY = 999_999.999;

export function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

export function addQuantities(first: number, second: number): number {
  return (toThousandths(first) + toThousandths(second)) / 1000;
}
