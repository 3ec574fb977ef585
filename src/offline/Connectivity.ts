import type { NetworkMonitor } from '../platform/network';
import { Observable } from '../state/Observable';

const PROBE_INTERVAL_MS = 5000;

/**
 * Online means that the phone has a network and that the server answers. One failed request does
 * not prove otherwise, since an upload or a slow route can time out alone: a probe decides.
 */
export class Connectivity {
  readonly isOnline = new Observable(true);
  private hasNetwork = true;
  private responseCount = 0;
  private isProbing = false;
  private sendProbe: (() => Promise<unknown>) | undefined;

  /** `sendProbe` sends a cheap request, whose outcome arrives through `recordAttempt`. */
  startMonitoring(
    network: NetworkMonitor,
    sendProbe: () => Promise<unknown>,
  ): () => void {
    this.sendProbe = sendProbe;
    const unsubscribe = network.subscribe(isConnected => {
      this.hasNetwork = isConnected;
      this.isOnline.setValue(isConnected);
    });
    const timer = setInterval(() => {
      if (!this.isOnline.getValue()) {
        this.probeServer();
      }
    }, PROBE_INTERVAL_MS);
    return () => {
      this.sendProbe = undefined;
      unsubscribe();
      clearInterval(timer);
    };
  }

  recordAttempt(hasResponse: boolean): void {
    if (hasResponse) {
      this.responseCount += 1;
      this.isOnline.setValue(this.hasNetwork);
    } else if (this.isOnline.getValue()) {
      this.probeServer();
    }
  }

  private async probeServer(): Promise<void> {
    if (!this.sendProbe || !this.hasNetwork || this.isProbing) {
      return;
    }
    const initialResponseCount = this.responseCount;
    this.isProbing = true;
    await this.sendProbe().catch(() => {});
    this.isProbing = false;
    if (this.responseCount === initialResponseCount) {
      this.isOnline.setValue(false);
    }
  }
}
