/** Also prints how long each search takes. Timings are noisy, so it asserts only the results. */

import type { CDPSession, Page } from '@playwright/test';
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

declare global {
  interface Window {
    /** Ends the search field's delay. */
    runDelayedSearch?(): void;
  }
}

/** Holds back the search field's timer, so that a measurement can start with it. */
function interceptSearchTimer(page: Page): Promise<void> {
  return page.evaluate(delayMs => {
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = ((handler: () => void, timeout?: number) => {
      if (timeout !== delayMs) {
        return originalSetTimeout(handler, timeout);
      }
      window.runDelayedSearch = handler;
      return 0;
    }) as typeof setTimeout;
  }, SEARCH_DELAY_MS);
}

/** Resolves with the milliseconds until `expectedText` is in the list. */
function runSearch(page: Page, expectedText: string): Promise<number> {
  return page.evaluate(
    text =>
      new Promise<number>(resolve => {
        const startTime = performance.now();
        const observer = new MutationObserver(() => {
          if (document.body.textContent?.includes(text)) {
            observer.disconnect();
            resolve(performance.now() - startTime);
          }
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
        });
        window.runDelayedSearch?.();
      }),
    expectedText,
  );
}

async function getMainThreadCpuMs(session: CDPSession): Promise<number> {
  const { metrics } = await session.send('Performance.getMetrics');
  return metrics.find(({ name }) => name === 'ThreadTime')!.value * 1000;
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
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('Performance.enable');
  await interceptSearchTimer(phone.page);

  for (const [search, sku] of SEARCHES) {
    await phone.search(search);
    const startCpuMs = await getMainThreadCpuMs(session);
    const elapsedMs = await runSearch(phone.page, `${sku} ·`);
    const cpuMs = (await getMainThreadCpuMs(session)) - startCpuMs;

    await expect(phone.getText(`${sku} ·`)).toBeVisible();
    console.log(
      `"${search}": ${elapsedMs.toFixed(0)} ms elapsed, ${cpuMs.toFixed(
        0,
      )} ms of CPU`,
    );
  }
});
