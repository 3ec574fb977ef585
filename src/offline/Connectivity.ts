import type { NetworkMonitor } from '../platform/network';
import { Observable } from '../state/Observable';

const PROBE_INTERVAL_MS = 5000;

/** Online means that the phone has a network and that the last request got a response. */
export class Connectivity {
  readonly isOnline = new Observable(true);
  private hasNetwork = true;

  /** `probe` sends a cheap request, whose outcome arrives through `recordAttempt`. */
  startMonitoring(
    network: NetworkMonitor,
    probe: () => Promise<unknown>,
  ): () => void {
    const unsubscribe = network.subscribe(isConnected => {
      this.hasNetwork = isConnected;
      this.isOnline.setValue(isConnected);
    });
    const timer = setInterval(() => {
      if (this.hasNetwork && !this.isOnline.getValue()) {
        probe().catch(() => {});
      }
    }, PROBE_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  recordAttempt(hasResponse: boolean): void {
    this.isOnline.setValue(this.hasNetwork && hasResponse);
  }
}
