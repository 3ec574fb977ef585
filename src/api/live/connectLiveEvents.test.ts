import type { SocketListener } from '../../platform/sockets';
import { connectLiveEvents } from './connectLiveEvents';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectClient(getAccessToken = async () => 'token') {
  const listeners: SocketListener[] = [];
  const socket = { send: jest.fn(), close: jest.fn() };
  const tokens = { getAccessToken, discardAccessToken: jest.fn() };
  const onStoreRefused = jest.fn();
  const disconnect = connectLiveEvents({
    sockets: {
      open(_url, listener) {
        listeners.push(listener);
        return socket;
      },
    },
    apiUrl: 'https://api.example.com',
    tokens,
    storeId: 'store-1',
    onEvent() {},
    onStoreRefused,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { listeners, socket, tokens, onStoreRefused, disconnect };
}

/** Drops a socket after each of `kinds`, and returns the delay before each reconnect. */
async function measureReconnectDelays(kinds: string[]) {
  const { listeners } = await connectClient();
  const delays: number[] = [];
  for (const [index, kind] of kinds.entries()) {
    const closedAt = Date.now();
    listeners[index].onMessage(JSON.stringify({ kind }));
    listeners[index].onClose(1006);
    await jest.advanceTimersToNextTimerAsync();
    delays.push(Date.now() - closedAt);
  }
  return delays;
}

it('sends the token and the store when the socket opens', async () => {
  const { listeners, socket } = await connectClient();

  listeners[0].onOpen();

  expect(socket.send).toHaveBeenCalledWith(
    '{"accessToken":"token","storeId":"store-1"}',
  );
});

it('backs off while each socket drops right after subscribing', async () => {
  expect(await measureReconnectDelays(Array(9).fill('refetch'))).toEqual([
    250, 500, 1000, 2000, 4000, 8000, 16000, 30000, 30000,
  ]);
});

it('resets the backoff after a heartbeat', async () => {
  expect(
    await measureReconnectDelays(['refetch', 'refetch', 'heartbeat']),
  ).toEqual([250, 500, 250]);
});

it('replaces a socket that is silent for 60 s', async () => {
  const { listeners } = await connectClient();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(listeners).toHaveLength(2);
});

it('connects after a failed token refresh', async () => {
  const { listeners } = await connectClient(
    jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('token'),
  );

  await jest.advanceTimersByTimeAsync(250);

  expect(listeners).toHaveLength(1);
});

it('discards the access token after close code 4401', async () => {
  const { listeners, tokens } = await connectClient();

  listeners[0].onClose(4401);

  expect(tokens.discardAccessToken).toHaveBeenCalledWith('token');
});

it('reports a refused store after close code 4404', async () => {
  const { listeners, onStoreRefused } = await connectClient();

  listeners[0].onClose(4404);

  expect(onStoreRefused).toHaveBeenCalledTimes(1);
});

it('does not reconnect after a disconnect', async () => {
  const { listeners, disconnect } = await connectClient();
  listeners[0].onClose(1006);

  disconnect();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listeners).toHaveLength(1);
});
