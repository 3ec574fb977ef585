import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../../auth/session';
import type { PhotoSize } from '../../http/generated';
import { usePlatform } from '../../platform/services';
import { useOrderRecords } from '../useOrderRecords';
import type { QueryState } from '../useStoreQuery';
import { loadPhotoDataUri } from './images';
import { PHOTO_MUTATIONS } from './mutations';
import { createPhotosQuery, type Photo } from './queries';

const IMAGE_RETENTION_MS = 30_000;

/** Oldest first, pending ones included. */
export function useOrderPhotos(orderId: string): QueryState<Photo[]> {
  return useOrderRecords(orderId, createPhotosQuery(orderId), PHOTO_MUTATIONS);
}

/** Returns the function that gives a photo as a `data:` URI. Offline, it rejects for a photo that is not on the phone. */
export function useLoadPhotoDataUri(): (
  photo: Photo,
  size: PhotoSize,
) => Promise<string> {
  const { client } = useSession();
  const platform = usePlatform();
  return useCallback(
    (photo, size) => loadPhotoDataUri(photo, size, client, platform),
    [client, platform],
  );
}

/** Reads the URI for an `Image` source. */
export function usePhotoUri(photo: Photo, size: PhotoSize): QueryState<string> {
  const { files } = usePlatform();
  const loadDataUri = useLoadPhotoDataUri();
  const { data, error, refetch } = useQuery({
    queryKey: [photo.storeId, 'images', photo.id, size],
    queryFn: () => loadDataUri(photo, size),
    enabled: !photo.upload,
    gcTime: IMAGE_RETENTION_MS,
    meta: { isTransient: true },
  });
  return {
    data: photo.upload ? files.getUri(photo.upload.fileName) : data,
    error,
    refetch,
  };
}
