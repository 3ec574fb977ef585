import { createTestOrder, type Api } from './api';
import type { TestCompany } from './company';
import { openOrder } from './orders';
import type { Phone } from './Phone';

export const LOCAL_REPORT =
  'Replaced both drain pumps. Ran two full cycles with no error.';

/** Leaves the technician offline, on order 1, with a report in the queue. Returns the order's path. */
export async function queueReportOffline(
  phone: Phone,
  api: Api,
  company: TestCompany,
): Promise<{ order_id: string }> {
  const order = await createTestOrder(api, {
    technicianId: company.technician.id,
  });
  await phone.signIn(company.technician);
  await openOrder(phone, 1);
  await phone.openTab('Report');
  await phone.fill('Technical report', LOCAL_REPORT);
  await phone.setSwitches({ isOffline: true });
  await phone.tap('Save');
  await phone.getButton(/1 change will sync later/).waitFor();
  return { order_id: order.id };
}

export async function reconnectAndOpenSync(phone: Phone): Promise<void> {
  await phone.setSwitches({ isOffline: false });
  await phone.tap(/needs? your attention/);
}
