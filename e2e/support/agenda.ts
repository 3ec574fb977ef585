import { randomUUID } from 'node:crypto';
import { createTimeRange } from '../../src/domain/agenda';
import { addDays, getLocalDay, getLocalInstant } from '../../src/domain/dates';
import * as sdk from '../../src/http/generated';
import { createTestClient, type Api } from './api';
import type { Phone } from './Phone';

const TIME_ZONE = 'America/New_York';

/** Returns the test store's day, `dayOffset` days from today. */
export function getStoreDay(dayOffset = 0): string {
  return addDays(getLocalDay(new Date(), TIME_ZONE), dayOffset);
}

export function getStoreInstant(hour: number, dayOffset = 0): string {
  return getLocalInstant(getStoreDay(dayOffset), hour, TIME_ZONE).toISOString();
}

/** By default it books one hour at 14:00 today, for a new client, Helen Park. */
export async function createTestAppointment(
  api: Api,
  userId: string,
  fields: Partial<sdk.AppointmentCreate> = {},
): Promise<sdk.AppointmentRead> {
  const body = {
    id: randomUUID(),
    userId,
    clientId: fields.clientId ?? (await createTestClient(api)).id,
    ...createTimeRange(fields.startAt ?? getStoreInstant(14), 60),
    ...fields,
  };
  return (await sdk.createAppointment({ ...api, body })).data;
}

export async function fetchAppointment(
  api: Api,
  id: string,
): Promise<sdk.AppointmentRead> {
  return (await sdk.getAppointment({ ...api, path: { appointment_id: id } }))
    .data;
}

/** Opens a visit of today from the agenda. */
export async function openVisit(
  phone: Phone,
  clientName = 'Helen Park',
): Promise<void> {
  await phone.openTab('Agenda');
  await phone.tap(new RegExp(`M, ${clientName}, `));
}

export async function chooseOutcome(
  phone: Phone,
  outcome: string,
): Promise<void> {
  await phone.page
    .getByRole('combobox', { name: 'Outcome' })
    .selectOption({ label: outcome });
}

export async function checkOut(
  phone: Phone,
  outcome = 'Done',
  note = '',
): Promise<void> {
  await phone.tap('Check out');
  await chooseOutcome(phone, outcome);
  await phone.fill('Note', note);
  await phone.tap('Finish visit');
  await phone.getButton('Finish visit').waitFor({ state: 'hidden' });
}

/** `dateTime` is `YYYY-MM-DD HH:mm` in the store's time zone. */
export async function pickDateTime(
  phone: Phone,
  label: string,
  dateTime: string,
): Promise<void> {
  await phone.tap(new RegExp(`^${label}: `));
  await phone.fill('YYYY-MM-DD HH:mm', dateTime);
  await phone.tap('Confirm');
}
