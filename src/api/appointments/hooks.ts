import { useMemo } from 'react';
import { useAccount } from '../../auth/session';
import { useFormatter } from '../../auth/useFormatter';
import {
  compareVisits,
  findCurrentVisit,
  findOverlappingVisits,
  findUpcomingVisit,
  getWeekStart,
  type Visit,
} from '../../domain/agenda';
import { getLocalDay } from '../../domain/dates';
import { isConnectionError } from '../../http/ApiError';
import type { AppointmentOverlap, AppointmentRead } from '../../http/generated';
import { useIsOrderOnServer } from '../orders/hooks';
import { useStoreQuery, type QueryState } from '../useStoreQuery';
import { usePendingMutations } from '../useSubmitMutation';
import { applyPendingVisitMutations } from './pendingVisits';
import {
  createAppointmentQuery,
  createOrderVisitsQuery,
  createOverlapsQuery,
  createWeekQuery,
  getWorkingWeekStarts,
  type AppointmentSlotFilter,
} from './queries';

/** Returns `appointments` with the pending mutations applied, sorted by start. */
function useVisits(appointments: AppointmentRead[] | undefined): Visit[] {
  const mutations = usePendingMutations();
  const { stores } = useAccount();
  return useMemo(() => {
    const timeZones = new Map(stores.map(store => [store.id, store.timeZone]));
    return applyPendingVisitMutations(appointments ?? [], mutations)
      .map(visit => ({
        ...visit,
        day: getLocalDay(visit.startAt, timeZones.get(visit.storeId) ?? 'UTC'),
      }))
      .sort(compareVisits);
  }, [appointments, mutations, stores]);
}

/** The appointments of the prefetched weeks. */
function useWorkingAppointments(): AppointmentRead[] {
  const [weekStart, nextWeekStart] = getWorkingWeekStarts(
    useFormatter().getToday(),
  );
  const thisWeek = useStoreQuery(createWeekQuery(weekStart)).data;
  const nextWeek = useStoreQuery(createWeekQuery(nextWeekStart)).data;
  return useMemo(
    () => [...(nextWeek ?? []), ...(thisWeek ?? [])],
    [thisWeek, nextWeek],
  );
}

/** Leaves out cancelled visits. */
export function useWeekVisits(weekStart: string): QueryState<Visit[]> {
  const query = useStoreQuery(createWeekQuery(weekStart));
  const visits = useVisits(query.data);
  const data = useMemo(
    () =>
      visits.filter(
        visit =>
          visit.status !== 'cancelled' && getWeekStart(visit.day) === weekStart,
      ),
    [visits, weekStart],
  );
  return { ...query, data: query.data && data };
}

export interface NextVisitState {
  visit: Visit | undefined;
  /** True if it is the user's own visit, and due today or in progress. */
  isCurrent: boolean;
}

export function useNextVisit(): NextVisitState {
  const visits = useVisits(useWorkingAppointments());
  const currentVisit = findCurrentVisit(
    visits,
    useAccount().id,
    useFormatter().getToday(),
  );
  return {
    visit: currentVisit ?? findUpcomingVisit(visits, new Date()),
    isCurrent: currentVisit !== undefined,
  };
}

/** Offline, the prefetched weeks supply the visits that the order's own list lacks. */
export function useOrderVisits(orderId: string): Visit[] {
  const { data, error } = useStoreQuery(
    createOrderVisitsQuery(orderId),
    useIsOrderOnServer(orderId),
  );
  const workingAppointments = useWorkingAppointments();
  const appointments = useMemo(
    () =>
      data && !error
        ? data
        : [
            ...(data ?? []),
            ...workingAppointments.filter(item => item.orderId === orderId),
          ],
    [data, error, workingAppointments, orderId],
  );
  return useVisits(appointments).filter(visit => visit.orderId === orderId);
}

export function useVisit(appointmentId: string): QueryState<Visit> {
  const isCreatePending = usePendingMutations().some(entry =>
    entry.writes.includes(`appointment:${appointmentId}`),
  );
  const query = useStoreQuery(
    createAppointmentQuery(appointmentId),
    !isCreatePending,
  );
  const prefetched = useWorkingAppointments().find(
    ({ id }) => id === appointmentId,
  );
  // Offline, the prefetched copy is the newer one. After a refusal it must not be shown.
  const appointment = isConnectionError(query.error)
    ? prefetched ?? query.data
    : query.data ?? (query.error ? undefined : prefetched);
  const visits = useVisits(
    useMemo(() => appointment && [appointment], [appointment]),
  );
  return { ...query, data: visits.find(({ id }) => id === appointmentId) };
}

/** Until the server answers, and offline, it checks the prefetched weeks of this store. */
export function useOverlaps(slot: AppointmentSlotFilter): AppointmentOverlap[] {
  const { data } = useStoreQuery(createOverlapsQuery(slot));
  const visits = useVisits(useWorkingAppointments());
  return (
    data ??
    findOverlappingVisits(visits, slot).map(
      ({ id, client, startAt, endAt }) => ({
        id,
        clientName: client.name,
        startAt,
        endAt,
      }),
    )
  );
}
