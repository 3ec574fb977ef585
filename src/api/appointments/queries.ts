import {
  DAYS_PER_WEEK,
  getWeekStart,
  type TimeRange,
} from '../../domain/agenda';
import { upsertById } from '../../domain/collections';
import { addDays } from '../../domain/dates';
import {
  getAppointment,
  listAppointmentOverlaps,
  listAppointments,
  type AppointmentOverlap,
  type AppointmentRead,
  type ListAppointmentsData,
} from '../../http/generated';
import type { StoreQuery, StoreRequest } from '../definitions';
import type { StoreCache } from '../StoreCache';

const PAGE_SIZE = 500;

export interface AppointmentSlotFilter extends TimeRange {
  userId: string;
  excludeId?: string;
}

async function fetchAllAppointments(
  request: StoreRequest,
  filter: ListAppointmentsData['query'],
): Promise<{ data: AppointmentRead[] }> {
  const appointments: AppointmentRead[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await listAppointments({
      ...request,
      query: { ...filter, cursor, limit: PAGE_SIZE },
    });
    appointments.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data: appointments };
}

/**
 * The range runs from the week's start in UTC+14 to its end in UTC−12, since the consolidated
 * view mixes time zones. Callers filter by each visit's local day.
 */
export function createWeekQuery(
  weekStart: string,
): StoreQuery<AppointmentRead[]> {
  return {
    key: ['appointments', 'week', weekStart],
    fetch: request =>
      fetchAllAppointments(request, {
        from: new Date(`${weekStart}T00:00:00+14:00`).toISOString(),
        to: new Date(
          `${addDays(weekStart, DAYS_PER_WEEK)}T00:00:00-12:00`,
        ).toISOString(),
      }),
  };
}

/** The weeks that stay cached for offline use: the week of `today` and the next one. */
export function getWorkingWeekStarts(today: string): [string, string] {
  const weekStart = getWeekStart(today);
  return [weekStart, addDays(weekStart, DAYS_PER_WEEK)];
}

export function createOrderVisitsQuery(
  orderId: string,
): StoreQuery<AppointmentRead[]> {
  return {
    key: ['appointments', 'order', orderId],
    fetch: request =>
      fetchAllAppointments(request, { orderId, includeCancelled: true }),
  };
}

export function createAppointmentQuery(
  appointmentId: string,
): StoreQuery<AppointmentRead> {
  return {
    key: ['appointments', 'detail', appointmentId],
    fetch: request =>
      getAppointment({ ...request, path: { appointment_id: appointmentId } }),
  };
}

export function createOverlapsQuery(
  query: AppointmentSlotFilter,
): StoreQuery<AppointmentOverlap[]> {
  return {
    key: ['appointments', 'overlaps', query],
    fetch: request => listAppointmentOverlaps({ ...request, query }),
    isTransient: true,
  };
}

/** Caches `appointment`, and puts it into the cached lists that can hold it. */
export function storeAppointment(
  appointment: AppointmentRead,
  cache: StoreCache,
): void {
  cache.setData(createAppointmentQuery(appointment.id), appointment);
  // The adjacent weeks may hold a copy: their ranges overlap, and a move can cross weeks.
  const weekStart = getWeekStart(appointment.startAt.slice(0, 10));
  const listQueries = [
    ...[-DAYS_PER_WEEK, 0, DAYS_PER_WEEK].map(offset =>
      createWeekQuery(addDays(weekStart, offset)),
    ),
    ...(appointment.orderId
      ? [createOrderVisitsQuery(appointment.orderId)]
      : []),
  ];
  for (const query of listQueries) {
    const appointments = cache.getData(query);
    if (appointments) {
      cache.setData(query, upsertById(appointments, appointment));
    }
  }
}
