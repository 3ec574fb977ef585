import { z } from 'zod';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { getLocalDay, getLocalInstant } from '../../domain/dates';
import { createChoiceSchema, optionalLongText } from '../../domain/validation';
import type { VisitOutcome } from '../../http/generated';

export const DEFAULT_DURATION_MINUTES = 60;
const WORKDAY_START_HOUR = 9;
const MILLISECONDS_PER_HOUR = 3_600_000;

const nullableLongText = optionalLongText.transform(text => text || null);

const slotSchema = z.object({
  startAt: z.string(),
  durationMinutes: z.number(),
});

export const editAppointmentSchema = slotSchema.extend({
  userId: createChoiceSchema<string>(),
  instructions: nullableLongText,
});

export const newAppointmentSchema = editAppointmentSchema.extend({
  client: createChoiceSchema<ChosenClient>(),
  orderId: z.string().nullable(),
});

/** The slot is the next appointment's, and applies only to the `rescheduled` outcome. */
export const checkOutSchema = slotSchema.extend({
  outcome: createChoiceSchema<VisitOutcome>(),
  note: nullableLongText,
});

export type SlotValues = z.input<typeof slotSchema>;

/** Returns 9:00 on `day`, or the next full hour if `day` is today and 9:00 has passed. */
export function getDefaultStart(
  day: string,
  timeZone: string,
  currentTime: Date,
): string {
  const workdayStart = getLocalInstant(
    day,
    WORKDAY_START_HOUR,
    timeZone,
  ).getTime();
  const elapsedHours = Math.ceil(
    (currentTime.getTime() - workdayStart) / MILLISECONDS_PER_HOUR,
  );
  const offsetHours =
    day === getLocalDay(currentTime, timeZone) ? Math.max(elapsedHours, 0) : 0;
  return new Date(
    workdayStart + offsetHours * MILLISECONDS_PER_HOUR,
  ).toISOString();
}
