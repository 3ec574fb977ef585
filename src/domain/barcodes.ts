/** The server's `stock/barcodes.py` has the same rule; `rule-cases.json` tests both. */

const GTIN = /^(\d{8}|\d{12,14})$/;
const GTIN_KEY_LENGTH = 14;

/** Returns the key by which `barcode` is compared: a valid GTIN padded to 14 digits, else itself. */
export function normalizeBarcode(barcode: string): string {
  return GTIN.test(barcode) && hasValidCheckDigit(barcode)
    ? barcode.padStart(GTIN_KEY_LENGTH, '0')
    : barcode;
}

/** The GS1 checksum: from the right, the digits have the weights 1, 3, 1, 3 and so on. */
function hasValidCheckDigit(digits: string): boolean {
  const checksum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
      0,
    );
  return checksum % 10 === 0;
}
