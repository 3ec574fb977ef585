import ruleCases from '../../rule-cases.json';
import { normalizeBarcode } from './barcodes';

it.each(ruleCases.barcodeKeys)(
  'compares $barcode as $key',
  ({ barcode, key }) => {
    expect(normalizeBarcode(barcode)).toBe(key);
  },
);
