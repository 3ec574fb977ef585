import { z } from 'zod/v3';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { countMinutes } from '../../domain/agenda';
import {
  getLocalDay,
  getLocalInstant,
  MILLISECONDS_PER_HOUR,
} from '../../domain/dates';
import { createEdit, rebaseEdit, type Edit } from '../../domain/edits';
import { createChoiceSchema, optionalLongText } from '../../domain/validation';
import type { AppointmentRead, VisitOutcome } from '../../http/generated';

export const DEFAULT_DURATION_MINUTES = 60;
const WORKDAY_START_HOUR = 9;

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

export type AppointmentFields = Pick<
  AppointmentRead,
  'userId' | 'instructions' | 'startAt' | 'endAt'
>;

/** A move sends both times, so that it cannot merge with another user's move. */
export function createAppointmentEdit(
  original: AppointmentFields,
  values: AppointmentFields,
): Edit<AppointmentFields> {
  const { startAt, endAt, ...fields } = values;
  const { changes } = createEdit(original, fields);
  const isMoved =
    startAt !== original.startAt ||
    countMinutes(values) !== countMinutes(original);
  return rebaseEdit<AppointmentFields>(
    {
      changes: isMoved ? { ...changes, startAt, endAt } : changes,
      expected: {},
    },
    original,
  );
}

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
