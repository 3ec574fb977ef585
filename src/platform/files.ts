/** A scaled-down image from the camera or the gallery. The system may delete it at any time. */
export interface TemporaryImage {
  /** Usable as an `Image` source. */
  uri: string;
  /** JPEG, except that the gallery keeps a PNG, such as a screenshot, as PNG. */
  mimeType: 'image/jpeg' | 'image/png';
}

/** The value to pass to `FormData.append`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * Image files that survive a restart. Store the file name, never a URI: iOS moves the app's
 * container on each update.
 */
export interface FileStore {
  /** Stores a durable copy and returns its file name. Rejects when the storage is full. */
  saveImage(image: TemporaryImage): Promise<string>;
  /** Usable as an `Image` source. */
  getUri(fileName: string): string;
  /** Rejects if the file is missing. */
  createUploadPart(fileName: string): Promise<UploadPart>;
  /** A base64 `data:` URI, for a PDF's `<img>`. Rejects if the file is missing. */
  readDataUri(fileName: string): Promise<string>;
  /** Does nothing if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
}
