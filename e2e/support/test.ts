import { test as base, expect } from '@playwright/test';
import { connectApi, type Api } from './api';
import { createCompany, type TestCompany } from './company';
import { Phone } from './Phone';

interface Fixtures {
  company: TestCompany;
  /** The API as the company's owner, in its first store. */
  api: Api;
  phone: Phone;
  secondPhone: Phone;
}

export const test = base.extend<Fixtures>({
  company: async ({}, provide) => provide(await createCompany()),
  api: async ({ company }, provide) =>
    provide(await connectApi(company.owner, company.storeId)),
  async phone({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
});

export { expect };
