/** Also prints how long each search takes. Timings are noisy, so it asserts only the results. */

import type { Page } from '@playwright/test';
import { queryDatabase } from './support/company';
import { waitForCachedText } from './support/stock';
import { expect, test } from './support/test';

const PRODUCT_COUNT = 5000;
const SEARCH_DELAY_MS = 200;
// Each search, and the SKU of its first result, which the previous results do not show.
const SEARCHES = [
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

/** Resolves with the milliseconds from the end of the search field's delay until `sku` is in the list. */
function measureNextSearch(page: Page, sku: string): Promise<number> {
  return page.evaluate(
    ([expectedText, delayMs]) =>
      new Promise<number>(resolve => {
        const originalSetTimeout = window.setTimeout;
        let startTime = NaN;
        window.setTimeout = ((handler: () => void, timeout?: number) =>
          originalSetTimeout(() => {
            startTime = timeout === delayMs ? performance.now() : startTime;
            handler();
          }, timeout)) as typeof setTimeout;
        const observer = new MutationObserver(() => {
          if (document.body.textContent?.includes(expectedText)) {
            observer.disconnect();
            window.setTimeout = originalSetTimeout;
            resolve(performance.now() - startTime);
          }
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
        });
      }),
    [`${sku} ·`, SEARCH_DELAY_MS] as const,
  );
}

test('an offline search finds products in a cached catalog of 5,000', async ({
  phone,
  company,
}) => {
  await insertProducts(company.storeId);
  await phone.signIn(company.technician);
  await waitForCachedText(phone, 'Pump model 5000');
  await phone.setSwitches({ isOffline: true });
  await phone.launch();
  await phone.openModule('Stock');
  await phone.getText('SKU-0003').waitFor();

  for (const [search, sku] of SEARCHES) {
    const [durationMs] = await Promise.all([
      measureNextSearch(phone.page, sku),
      phone.search(search),
    ]);
    await expect(phone.getText(`${sku} ·`)).toBeVisible();
    console.log(`Offline search for "${search}": ${durationMs.toFixed(1)} ms`);
  }
});
