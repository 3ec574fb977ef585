import { removeById, upsertById } from '../../domain/collections';
import {
  deletePhoto,
  editPhoto,
  uploadPhoto,
  type PhotoRead,
} from '../../http/generated';
import type { UploadPart } from '../../platform/files';
import type { OrderTarget } from '../orders/orderMutation';
import { updateCachedRecords, type RecordMutation } from '../recordLists';
import type { StoreCache } from '../StoreCache';
import { cacheImage } from './imageCache';
import { createPhotosQuery, type Photo } from './queries';
import { trackUpload } from './trackUpload';

interface PhotoTarget extends OrderTarget {
  photoId: string;
}

export type PhotoMutation<Payload, Result = PhotoRead> = RecordMutation<
  Photo,
  Payload & PhotoTarget,
  Result,
  PhotoRead
>;

const PHOTO_MUTATION_DEFAULTS = {
  // A caption or a deletion waits for its photo's upload, so it must not be in the default lane.
  lane: 'upload',
  invalidates: ['orders'],
  getDependencies: ({ orderId, photoId }: PhotoTarget) => ({
    writes: [`photo:${photoId}`],
    requires: [`order:${orderId}`, `photo:${photoId}`],
  }),
} satisfies Partial<PhotoMutation<unknown>>;

function storePhoto(photo: PhotoRead, cache: StoreCache): void {
  updateCachedRecords(cache, createPhotosQuery(photo.orderId), photos =>
    upsertById<Photo>(photos, photo),
  );
}

/** The generated serializer would turn React Native's `{uri, name, type}` file into JSON. */
function createFormData(fields: Record<string, string | UploadPart>): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) =>
    formData.append(name, value as Blob),
  );
  return formData;
}

export const uploadPhotoMutation: PhotoMutation<{
  fileName: string;
  storeId: string;
  takenAt: string;
  userName: string;
}> = {
  ...PHOTO_MUTATION_DEFAULTS,
  type: 'photo.upload',
  async send(
    { orderId, photoId, fileName, takenAt },
    { request, mutationId, platform: { files, storage } },
  ) {
    const file = (await files.createUploadPart(fileName)) as Blob;
    const response = await trackUpload(mutationId, options =>
      uploadPhoto({
        ...request,
        ...options,
        path: { order_id: orderId },
        body: { id: photoId, takenAt, file },
        bodySerializer: () => createFormData({ id: photoId, takenAt, file }),
        // Without it axios declares a URL-encoded body, which Android refuses for form data.
        headers: { ...request.headers, 'Content-Type': 'multipart/form-data' },
      }),
    );
    // The file is deleted once the mutation leaves the queue.
    await cacheImage(
      storage,
      photoId,
      'full',
      await files.readDataUri(fileName),
    );
    return response;
  },
  storeResult: storePhoto,
  apply: (
    photos,
    { photoId, orderId, storeId, takenAt, userName, fileName },
    mutationId,
  ) =>
    upsertById(photos, {
      id: photoId,
      orderId,
      storeId,
      takenAt,
      userName,
      caption: null,
      upload: { fileName, mutationId },
    }),
  describe: ({ orderLabel }, t) => ({
    title: t('fieldWork.sync.uploadPhoto', { order: orderLabel }),
  }),
  releasePayload: ({ fileName }, { files }) => files.deleteFile(fileName),
};

export const captionPhotoMutation: PhotoMutation<{
  caption: string | null;
  expectedCaption: string | null;
}> = {
  ...PHOTO_MUTATION_DEFAULTS,
  type: 'photo.caption',
  send: (
    { orderId, photoId, caption, expectedCaption },
    { request, occurredAt },
  ) =>
    editPhoto({
      ...request,
      path: { order_id: orderId, photo_id: photoId },
      body: {
        changes: { caption },
        expected: { caption: expectedCaption },
        occurredAt,
      },
    }),
  storeResult: storePhoto,
  apply: (photos, { photoId, caption }) =>
    photos.map(photo => (photo.id === photoId ? { ...photo, caption } : photo)),
  describe: ({ orderLabel, caption }, t, _formatter, current) => ({
    title: t('fieldWork.sync.captionPhoto', { order: orderLabel }),
    localText: caption ?? t('fieldWork.photos.noCaption'),
    serverText: current && (current.caption ?? t('fieldWork.photos.noCaption')),
  }),
  rebase: (payload, current) => ({
    ...payload,
    expectedCaption: current.caption,
  }),
};

export const deletePhotoMutation: PhotoMutation<unknown, unknown> = {
  ...PHOTO_MUTATION_DEFAULTS,
  type: 'photo.delete',
  send: ({ orderId, photoId }, { request, occurredAt }) =>
    deletePhoto({
      ...request,
      path: { order_id: orderId, photo_id: photoId },
      query: { occurredAt },
    }),
  storeResult: (_result, cache, { orderId, photoId }) =>
    updateCachedRecords(cache, createPhotosQuery(orderId), photos =>
      removeById(photos, photoId),
    ),
  apply: (photos, { photoId }) => removeById(photos, photoId),
  describe: ({ orderLabel }, t) => ({
    title: t('fieldWork.sync.deletePhoto', { order: orderLabel }),
  }),
};

export const PHOTO_MUTATIONS: Array<PhotoMutation<unknown, unknown>> = [
  uploadPhotoMutation,
  captionPhotoMutation,
  deletePhotoMutation,
];
