import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { DEV_SIGNUP_TOKEN } from '../dev/environment';
import { API_URL } from './support/api';
import { receiveCode, receiveMail } from './support/inbox';
import { expect, test } from './support/test';

const PASSWORD = 'a long enough password';
const PRODUCTS_CSV = 'SKU;Name;Price;Quantity\nFAN-120;Cooling fan;12,50;7\n';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function signUpCompany(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await page.goto(`${API_URL}/sign-up`);
  await page.getByLabel('Company name').fill('Hilltop Repairs');
  await page.getByLabel('Currency').selectOption('USD');
  await page.getByLabel('Store name').fill('Hilltop');
  await page.getByLabel('Time zone').selectOption('America/New_York');
  await page.getByLabel('Your name').fill('Ada Moreno');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByLabel('Sign-up key').fill(DEV_SIGNUP_TOKEN);
  await page
    .getByLabel('6-digit code')
    .fill(await receiveCode(email, () => clickButton(page, 'Create company')));
  await clickButton(page, 'Confirm');
}

/** Returns the link of the invitation. */
async function inviteTechnician(page: Page, email: string) {
  await page.getByRole('link', { name: 'Team', exact: true }).click();
  await page.getByRole('link', { name: 'Invite someone' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Name').fill('Theo Brooks');
  await page.getByRole('radio', { name: /^Technician/ }).check();
  await page.getByRole('checkbox', { name: 'Hilltop' }).check();
  const mail = await receiveMail(email, () =>
    clickButton(page, 'Send invitation'),
  );
  return /http\S+/.exec(mail.text)![0];
}

async function importProducts(page: Page) {
  await page.goto(`${API_URL}/data/import/products`);
  await page.getByLabel('File').setInputFiles({
    name: 'products.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PRODUCTS_CSV),
  });
  await clickButton(page, 'Preview import');
  await clickButton(page, 'Confirm import');
}

test("a new company's invited technician signs in and finds the imported products", async ({
  phone,
  secondPhone: { page: browser },
}) => {
  const technician = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  };
  await signUpCompany(browser);
  const invitationUrl = await inviteTechnician(browser, technician.email);
  await importProducts(browser);
  await browser.goto(invitationUrl);
  await browser.getByLabel('Password').fill(PASSWORD);
  await clickButton(browser, 'Accept invitation');

  await phone.signIn(technician, 'Hilltop');
  await phone.openModule('Stock');

  await expect(phone.getButton(/Cooling fan.*\$12\.50/)).toBeVisible();
});
