import type { AxiosProgressEvent } from 'axios';
import { isConnectionError } from '../../http/ApiError';
import { uploadProgress } from '../uploadProgress';
import {
  INACTIVITY_TIMEOUT_MS,
  trackUpload,
  type UploadOptions,
} from './trackUpload';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUpload() {
  let options: UploadOptions;
  let finishUpload!: (response: string) => void;
  const result = trackUpload('mutation-1', uploadOptions => {
    options = uploadOptions;
    return new Promise<string>((resolve, reject) => {
      finishUpload = resolve;
      options.signal.addEventListener!('abort', () =>
        reject(new Error('canceled')),
      );
    });
  });
  const reportProgress = (progress: number) =>
    options.onUploadProgress({ progress } as AxiosProgressEvent);
  return { result, reportProgress, finishUpload };
}

it('lets a slow upload run for as long as it makes progress', async () => {
  const { result, reportProgress, finishUpload } = startUpload();

  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
    reportProgress(step / 10);
  }
  finishUpload('created');

  expect(await result).toBe('created');
});

it('fails an inactive upload as a connection error', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

  expect(isConnectionError(await result.catch(error => error))).toBe(true);
});

it('publishes progress only while the upload runs', async () => {
  const { result, reportProgress, finishUpload } = startUpload();
  reportProgress(0.4);
  expect(uploadProgress.getValue()).toEqual({ 'mutation-1': 0.4 });

  finishUpload('created');
  await result;
  reportProgress(1);

  expect(uploadProgress.getValue()).toEqual({});
});
