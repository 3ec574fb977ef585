import { expect } from '@playwright/test';
import type { Phone } from './Phone';

type VisitScreen = (name: string) => Promise<void>;

const MODULES = [
  'Calls',
  'Quotes',
  'Stock',
  'Counts',
  'Sales',
  'Finance',
  'Goals and reports',
  'Sync',
  'Settings',
];

/** A record of the demo data to open from a module's list. */
const RECORD_NAMES: Partial<Record<string, RegExp>> = {
  Calls: / Open \d contacts/,
  Quotes: /Harbor Café.*Sent/,
  Stock: /^Compressor/,
  Sales: /Sale #/,
};

/** Opens each main screen as the demo's owner, and calls `visitScreen` once it has loaded. */
export async function walkMainScreens(
  phone: Phone,
  visitScreen: VisitScreen,
): Promise<void> {
  const { page } = phone;

  async function visitWhenLoaded(name: string): Promise<void> {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    await visitScreen(name.toLowerCase().replaceAll(' ', '-'));
  }

  async function openFirst(name: RegExp): Promise<void> {
    await page.getByRole('button', { name }).first().click();
  }

  await visitWhenLoaded('Home');

  await phone.openTab('Orders');
  await visitWhenLoaded('Orders');
  await openFirst(/In repair/);
  for (const tab of ['Summary', 'Items', 'Photos', 'Time', 'Report']) {
    await phone.openTab(tab);
    await visitWhenLoaded(`Order ${tab}`);
  }
  await phone.tap('Back');
  await phone.tap('New order');
  await visitWhenLoaded('New order');
  await phone.tap('Close');

  await phone.openTab('Agenda');
  await phone.openTab('Week');
  await visitWhenLoaded('Agenda');
  await openFirst(/^\d+:\d+\s[AP]M, /);
  await visitWhenLoaded('Visit');
  await phone.tap('Back');

  await phone.openTab('Clients');
  await visitWhenLoaded('Clients');
  await openFirst(/^Harbor Café/);
  await visitWhenLoaded('Client');
  await phone.tap('Back');

  await phone.openTab('More');
  await visitWhenLoaded('More');
  await phone.tap('Close');
  await phone.waitForSheetToClose();

  for (const moduleName of MODULES) {
    await phone.openModule(moduleName);
    await visitWhenLoaded(moduleName);
    const recordName = RECORD_NAMES[moduleName];
    if (recordName) {
      await openFirst(recordName);
      await visitWhenLoaded(`${moduleName} detail`);
      await phone.tap('Back');
    }
    await phone.tap('Back');
  }
}
