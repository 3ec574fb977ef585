/** Reads amounts and quantities as users type them, without float arithmetic. */

import { MAX_CENTS } from './money';
import { MAX_QUANTITY } from './quantity';

export type DecimalSeparator = '.' | ',';

const GROUPED_NUMBER = {
  '.': /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ',': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/** Returns the amount in minor units, or null if `text` is not an amount. */
export function parseCents(
  text: string,
  decimalSeparator: DecimalSeparator,
  fractionDigits: number,
): number | null {
  const trimmed = text.trim();
  const groupSeparators = decimalSeparator === '.' ? /,/g : /\./g;
  const isGrouped = GROUPED_NUMBER[decimalSeparator].test(trimmed);
  const cents = parseScaled(
    isGrouped ? trimmed.replace(groupSeparators, '') : trimmed,
    fractionDigits,
  );
  return cents !== null && cents <= MAX_CENTS ? cents : null;
}

/** Returns null for a grouped number: "1,500" in English could mean 1500 or 1.5. */
export function parseQuantity(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  const trimmed = text.trim();
  const thousandths = GROUPED_NUMBER[decimalSeparator].test(trimmed)
    ? null
    : parseScaled(trimmed, 3);
  return thousandths !== null && thousandths / 1000 <= MAX_QUANTITY
    ? thousandths / 1000
    : null;
}

/** Takes either separator, because a phone's keypad offers only its own region's. */
function parseScaled(text: string, fractionDigits: number): number | null {
  const [, whole = '', fraction = ''] =
    /^(\d*)(?:[.,](\d*))?$/.exec(text) ?? [];
  if (whole + fraction === '' || fraction.length > fractionDigits) {
    return null;
  }
  return Number(whole + fraction.padEnd(fractionDigits, '0'));
}
