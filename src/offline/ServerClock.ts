import { readJson, type KeyValueStorage } from '../platform/storage';

const OFFSET_KEY = 'clock-offset:v1';

// The Date header has one-second resolution and arrives late, so smaller differences are noise.
const OFFSET_TOLERANCE_MS = 20_000;

// A response can be as old as its request took, as when the app was suspended meanwhile.
const MAX_REQUEST_DURATION_MS = 10_000;

interface ResponseHeaders {
  date?: unknown;
  'cache-control'?: unknown;
}

/** The phone's clock, corrected by its last measured offset from the server's. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async restoreOffset(): Promise<void> {
    this.offsetMs = (await readJson<number>(this.storage, OFFSET_KEY)) ?? 0;
  }

  /** Measures the offset from a response whose request took `durationMs`. */
  recordResponse(headers: ResponseHeaders, durationMs: number): void {
    // The system's HTTP cache returns a photo with the Date of its first download.
    const isCacheable = String(headers['cache-control']).includes('max-age');
    if (!headers.date || isCacheable || durationMs > MAX_REQUEST_DURATION_MS) {
      return;
    }
    const offsetMs = Date.parse(String(headers.date)) - Date.now();
    if (Math.abs(offsetMs - this.offsetMs) > OFFSET_TOLERANCE_MS) {
      this.offsetMs = offsetMs;
      // If the storage is full, the next launch measures the offset again.
      this.storage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => {});
    }
  }

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
