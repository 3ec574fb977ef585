import type { Phone } from './Phone';

export async function openOrder(phone: Phone, number: number): Promise<void> {
  await phone.openTab('Orders');
  await phone.tap(new RegExp(`^#${number} `));
}

/** Opens New order, and fills in a new client, new equipment and the fault. */
export async function startNewOrder(
  phone: Phone,
  clientName = 'Omar Haddad',
): Promise<void> {
  await phone.openTab('Orders');
  await phone.tap('New order');
  await phone.tap('Choose a client');
  await phone.tap('New client');
  await phone.fill('Name', clientName);
  await phone.tap('Save client');
  await phone.waitForSheetToClose();
  await phone.tap('Choose the equipment');
  await phone.fill('Type', 'Phone');
  await phone.fill('Model', 'iPhone 15');
  await phone.tap('Use this equipment');
  await phone.waitForSheetToClose();
  await phone.fill('Reported fault', 'Cracked screen');
}

export async function addService(
  phone: Phone,
  description: string,
  price: string,
): Promise<void> {
  await phone.tap('Add service');
  await phone.fill('Description', description);
  await phone.fill('Unit price', price);
  await phone.tap('Add service');
  await phone.waitForSheetToClose();
}

export async function addPart(phone: Phone, name: string): Promise<void> {
  await phone.tap('Add part');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name })
    .last()
    .click();
  await phone.waitForSheetToClose();
}

export async function lockReport(phone: Phone, text: string): Promise<void> {
  await phone.openTab('Report');
  await phone.fill('Technical report', text);
  await phone.tap('Lock report');
  await phone.confirm('Lock report');
}
