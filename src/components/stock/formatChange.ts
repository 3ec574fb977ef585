import type { Formatter } from '../../i18n/formatter';

/** A quantity with its sign. Hermes on iOS has no `signDisplay`. */
export function formatChange(qty: number, formatter: Formatter): string {
  return `${qty > 0 ? '+' : ''}${formatter.formatQuantity(qty)}`;
}
