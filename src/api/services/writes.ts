import type { Edit } from '../../domain/edits';
import {
  createServicePrice,
  deleteServicePrice,
  editServicePrice,
  type ServicePriceChanges,
  type ServicePriceCreate,
  type ServicePriceRead,
} from '../../http/generated';
import type { StoreCache } from '../StoreCache';
import type { OnlineWrite } from '../useOnlineWrite';
import { serviceList } from './queries';

function storeService(service: ServicePriceRead, cache: StoreCache): void {
  cache.storeListItem(serviceList, service);
}

export const createServiceWrite: OnlineWrite<
  ServicePriceCreate,
  ServicePriceRead
> = {
  invalidates: ['services'],
  send: (body, request) => createServicePrice({ ...request, body }),
  storeResult: storeService,
};

export const editServiceWrite: OnlineWrite<
  { serviceId: string; edit: Edit<ServicePriceChanges> },
  ServicePriceRead
> = {
  invalidates: ['services'],
  send: ({ serviceId, edit }, request) =>
    editServicePrice({
      ...request,
      path: { service_id: serviceId },
      body: edit,
    }),
  storeResult: storeService,
};

export const deleteServiceWrite: OnlineWrite<
  ServicePriceRead,
  ServicePriceRead
> = {
  invalidates: ['services'],
  async send(service, request) {
    await deleteServicePrice({ ...request, path: { service_id: service.id } });
    return { data: service };
  },
  // A record that matches no filter is taken out of every cached list.
  storeResult: (service, cache) =>
    cache.storeListItem(
      { ...serviceList, createPredicate: () => () => false },
      service,
    ),
};
