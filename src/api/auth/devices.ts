import {
  listDevices,
  revokeDevice,
  type DeviceRead,
} from '../../http/generated';
import type { StoreQuery } from '../definitions';
import { useOnlineWrite, type OnlineWrite } from '../useOnlineWrite';
import { useStoreQuery, type QueryState } from '../useStoreQuery';

const devicesQuery: StoreQuery<DeviceRead[]> = {
  key: ['devices'],
  fetch: request => listDevices(request),
};

const revokeWrite: OnlineWrite<string, unknown> = {
  invalidates: ['devices'],
  send: (deviceId, request) =>
    revokeDevice({ ...request, path: { device_id: deviceId } }),
};

export function useDevices(): QueryState<DeviceRead[]> {
  return useStoreQuery(devicesQuery);
}

export function useRevokeDevice(): (deviceId: string) => Promise<unknown> {
  return useOnlineWrite(revokeWrite);
}
