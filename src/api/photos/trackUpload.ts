import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../../http/ApiError';
import { clearUploadProgress, setUploadProgress } from '../uploadProgress';

export const INACTIVITY_TIMEOUT_MS = 30_000;

export type UploadOptions = Required<
  Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'onUploadProgress'>
>;

/**
 * Publishes the progress of `sendRequest`. A slow upload has no time limit; one that makes no
 * progress for `INACTIVITY_TIMEOUT_MS` fails as a connection error, which the queue retries.
 */
export async function trackUpload<Result>(
  mutationId: string,
  sendRequest: (options: UploadOptions) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  function recordProgress(fraction: number): void {
    // axios throttles progress events, so one can arrive after the request has failed.
    if (!isSettled) {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
      setUploadProgress(mutationId, fraction);
    }
  }

  recordProgress(0);
  try {
    return await sendRequest({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: event => recordProgress(event.progress ?? 0),
    });
  } catch (error) {
    throw controller.signal.aborted ? new ApiError(null) : error;
  } finally {
    isSettled = true;
    clearTimeout(timer);
    clearUploadProgress(mutationId);
  }
}
