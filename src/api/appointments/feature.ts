import { getLocalDay } from '../../domain/dates';
import { createClientQuery } from '../clients/queries';
import type { OfflineFeature } from '../definitions';
import { checkInMutation, checkOutMutation } from './mutations';
import { createWeekQuery, getWorkingWeekStarts } from './queries';

const MAX_PREFETCHED_CLIENT_COUNT = 100;

export const appointmentsFeature: OfflineFeature = {
  mutations: [checkInMutation, checkOutMutation],
  async prefetch(cache, account) {
    const store = account.stores.find(({ id }) => id === cache.storeId);
    const today = getLocalDay(new Date(), store?.timeZone ?? 'UTC');
    const weeks = await Promise.all(
      getWorkingWeekStarts(today).map(weekStart =>
        cache.fetchData(createWeekQuery(weekStart)),
      ),
    );
    const ownAppointments = weeks
      .flat()
      .filter(({ userId }) => userId === account.id);
    const clientIds = new Set(
      [...ownAppointments, ...(weeks[0] ?? [])].map(({ clientId }) => clientId),
    );
    // One client at a time, so that the screens' own requests are not held up.
    for (const clientId of [...clientIds].slice(
      0,
      MAX_PREFETCHED_CLIENT_COUNT,
    )) {
      await cache.prefetchData(createClientQuery(clientId));
    }
  },
};
