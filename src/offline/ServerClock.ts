import { readJson, type KeyValueStorage } from '../platform/storage';

const OFFSET_KEY = 'clock-offset:v1';

// The Date header has one-second resolution and arrives late, so smaller differences are noise.
const OFFSET_TOLERANCE_MS = 20_000;

/** The phone's clock, corrected by its last measured offset from the server's. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  async restoreOffset(): Promise<void> {
    this.offsetMs = (await readJson<number>(this.storage, OFFSET_KEY)) ?? 0;
  }

  recordServerTime(dateHeader: string): void {
    const offsetMs = Date.parse(dateHeader) - Date.now();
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
