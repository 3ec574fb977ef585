import type { TemporaryImage } from './files';

export interface Gallery {
  /** Opens the system's picker, which needs no permission. Resolves to `[]` if it is cancelled. */
  pickImages(maxCount: number): Promise<TemporaryImage[]>;
}
