import { listPhotos, type PhotoRead } from '../../http/generated';
import type { StoreQuery } from '../definitions';

export type Photo = Pick<
  PhotoRead,
  'id' | 'orderId' | 'storeId' | 'caption' | 'takenAt' | 'userName'
> &
  (
    | { fileId: string; upload?: undefined }
    /** The server does not have it yet. `fileName` is in the phone's file store. */
    | { upload: { fileName: string; mutationId: string } }
  );

export function createPhotosQuery(orderId: string): StoreQuery<Photo[]> {
  return {
    key: ['orders', 'photos', orderId],
    fetch: request => listPhotos({ ...request, path: { order_id: orderId } }),
  };
}
