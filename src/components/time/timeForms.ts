import { z } from 'zod/v3';
import type { Schema } from '../../domain/validation';
import { exceedsLimit, MAX_ENTRY_MINUTES } from '../../domain/stopwatch';

export interface TimeEntryValues {
  hours: string;
  minutes: string;
  /** Null stands for an entry that ends now. */
  startedAt: string | null;
}

export interface TimeEntryFields {
  minutes: number;
  startedAt: string | null;
}

/** An empty field is zero. */
const wholeNumber = z
  .string()
  .trim()
  .regex(/^\d*$/, 'wholeNumber')
  .transform(Number);

export function createTimeEntrySchema(
  getCurrentTime: () => Date,
): Schema<TimeEntryFields, TimeEntryValues> {
  return z
    .object({
      hours: wholeNumber,
      minutes: wholeNumber,
      startedAt: z
        .string()
        .refine(
          instant => new Date(instant) <= getCurrentTime(),
          'time_in_future',
        )
        .nullable(),
    })
    .transform(({ hours, minutes, startedAt }) => ({
      minutes: hours * 60 + minutes,
      startedAt,
    }))
    .refine(({ minutes }) => minutes >= 1 && minutes <= MAX_ENTRY_MINUTES, {
      path: ['minutes'],
      message: 'entryDuration',
    });
}

export function createEndTimeSchema(
  startedAt: string,
): Schema<{ endedAt: string }, { endedAt: string }> {
  return z.object({
    endedAt: z
      .string()
      .refine(
        endedAt => Date.parse(endedAt) >= Date.parse(startedAt),
        'endBeforeStopwatchStart',
      )
      .refine(
        endedAt => !exceedsLimit(startedAt, endedAt),
        'stopwatch_too_long',
      ),
  });
}
