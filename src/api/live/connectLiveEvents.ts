/** The client of the protocol in docs/live-updates.md. */

import type { AccessTokenSource } from '../../http/apiClient';
import type { Socket, Sockets } from '../../platform/sockets';

// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CODE = 4401;
const STORE_REFUSED_CODES = [4403, 4404];

interface LiveOptions {
  sockets: Sockets;
  apiUrl: string;
  tokens: AccessTokenSource;
  storeId: string;
  onEvent(kind: string, id?: string): void;
  onStoreRefused(): void;
}

/** Keeps a socket open, reconnecting with backoff. Returns the function that disconnects. */
export function connectLiveEvents({
  sockets,
  apiUrl,
  tokens,
  storeId,
  onEvent,
  onStoreRefused,
}: LiveOptions): () => void {
  let socket: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = isStopped ? undefined : setTimeout(callback, delayMs);
  }

  function scheduleReconnect(): void {
    socket?.close();
    restartTimer(
      openSocket,
      Math.min(250 * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS),
    );
  }

  async function openSocket(): Promise<void> {
    const accessToken = await tokens.getAccessToken().catch(() => null);
    if (accessToken === null || isStopped) {
      scheduleReconnect();
      return;
    }
    restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    socket = sockets.open(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => socket?.send(JSON.stringify({ accessToken, storeId })),
      onMessage(text) {
        const { kind, id } = JSON.parse(text);
        // Every socket starts with `refetch`, even one that drops at once.
        if (kind !== 'refetch') {
          failureCount = 0;
        }
        restartTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
        onEvent(kind, id);
      },
      onClose(code = 0) {
        if (code === UNAUTHORIZED_CODE) {
          // The refresh before the next attempt signs a revoked device out.
          tokens.discardAccessToken(accessToken);
        } else if (STORE_REFUSED_CODES.includes(code)) {
          onStoreRefused();
        }
        scheduleReconnect();
      },
    });
  }

  openSocket();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    socket?.close();
  };
}
