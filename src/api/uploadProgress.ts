import { Observable } from '../state/Observable';

/** The sent fraction, from 0 to 1, of each running upload, by mutation id. */
export const uploadProgress = new Observable<
  Record<string, number | undefined>
>({});

export function setUploadProgress(mutationId: string, fraction: number): void {
  uploadProgress.setValue({
    ...uploadProgress.getValue(),
    [mutationId]: fraction,
  });
}

export function clearUploadProgress(mutationId: string): void {
  const fractions = { ...uploadProgress.getValue() };
  delete fractions[mutationId];
  uploadProgress.setValue(fractions);
}
