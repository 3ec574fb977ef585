import { CATALOG_SEARCHES, openLargeCatalogOffline } from './support/catalog';
import { expect, test } from './support/test';

test('an offline search finds products in a cached catalog of 5,000', async ({
  phone,
  company,
}) => {
  await openLargeCatalogOffline(phone, company);

  for (const [search, sku] of CATALOG_SEARCHES) {
    await phone.search(search);

    await expect(phone.getText(`${sku} ·`)).toBeVisible();
  }
});
