import { queryDatabase, type TestCompany } from './company';
import type { Phone } from './Phone';
import { waitForCachedText } from './stock';

const PRODUCT_COUNT = 5000;

/** Each search, and the SKU of its first result, which the previous results do not show. */
export const CATALOG_SEARCHES = [
  ['4999', 'SKU-4999'],
  ['pump', 'SKU-0002'],
  ['hose 25', 'SKU-0025'],
  ['sku-3000', 'SKU-3000'],
  ['belt', 'SKU-0003'],
  ['bar1234', 'SKU-1234'],
  ['model', 'SKU-0003'],
];

async function insertProducts(storeId: string): Promise<void> {
  await queryDatabase(
    `WITH generated AS (
       SELECT (ARRAY['Belt', 'Hose', 'Pump'])[index % 3 + 1] || ' model ' || number AS name, number
       FROM generate_series(1, $2::int) AS index, lpad(index::text, 4, '0') AS number
     )
     INSERT INTO product (id, company_id, sku, barcode, barcode_key, name, search_text, price_cents, min_qty)
     SELECT gen_random_uuid(), company_id, 'SKU-' || number, 'BAR' || number, 'BAR' || number, generated.name,
            lower(generated.name) || ' sku' || number || ' bar' || number, 1000, 1
     FROM generated, store WHERE store.id = $1`,
    [storeId, PRODUCT_COUNT],
  );
}

/** Caches 5,000 products, then restarts the app offline and opens Stock. */
export async function openLargeCatalogOffline(
  phone: Phone,
  company: TestCompany,
): Promise<void> {
  await insertProducts(company.storeId);
  await phone.signIn(company.technician);
  await waitForCachedText(phone, 'Pump model 5000');
  await phone.setSwitches({ isOffline: true });
  await phone.launch();
  await phone.openModule('Stock');
  await phone.getText('SKU-0003').waitFor();
}
