import { getFile, type PhotoSize } from '../../http/generated';
import type { ApiClient } from '../../http/apiClient';
import type { PlatformServices } from '../../platform/services';
import { createStoreRequest } from '../definitions';
import { cacheImage, readCachedImage } from './imageCache';
import type { Photo } from './queries';

// Hermes has it, but only the DOM types declare it.
declare function btoa(binary: string): string;

// Far below the engines' limit on a call's argument count.
const ENCODING_CHUNK_SIZE = 8192;
const DOWNLOAD_TIMEOUT_MS = 60_000;

function encodeJpegDataUri(buffer: ArrayBuffer): string {
  const bytes = new Uint8Array(buffer);
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_SIZE) {
    binary += String.fromCharCode(
      ...bytes.subarray(offset, offset + ENCODING_CHUNK_SIZE),
    );
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

/**
 * Returns the photo as a `data:` URI, from the phone if it is there. If the download fails, it
 * returns the cached image of the other size, and rejects without one.
 */
export async function loadPhotoDataUri(
  photo: Photo,
  size: PhotoSize,
  client: ApiClient,
  { files, storage }: PlatformServices,
): Promise<string> {
  if (photo.upload) {
    return files.readDataUri(photo.upload.fileName);
  }
  const cachedUri = await readCachedImage(storage, photo.id, size);
  if (cachedUri) {
    return cachedUri;
  }
  try {
    const { data } = await getFile({
      ...createStoreRequest(client, photo.storeId),
      path: { file_id: photo.fileId },
      query: { size },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    // The generated type describes a binary body as a string.
    const dataUri = encodeJpegDataUri(data as unknown as ArrayBuffer);
    await cacheImage(storage, photo.id, size, dataUri);
    return dataUri;
  } catch (error) {
    const otherUri = await readCachedImage(
      storage,
      photo.id,
      size === 'full' ? 'thumbnail' : 'full',
    );
    if (!otherUri) {
      throw error;
    }
    return otherUri;
  }
}
