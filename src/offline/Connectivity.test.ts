import { Connectivity } from './Connectivity';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMonitoring({ isServerReachable = true, hasNetwork = true }) {
  const connectivity = new Connectivity();
  const server = { isReachable: isServerReachable, probeCount: 0 };
  const changes: boolean[] = [];
  connectivity.isOnline.subscribe(() =>
    changes.push(connectivity.isOnline.getValue()),
  );
  connectivity.startMonitoring(
    {
      subscribe(listener) {
        listener(hasNetwork);
        return () => {};
      },
    },
    async () => {
      server.probeCount += 1;
      await new Promise(resolve => setTimeout(resolve, 100));
      connectivity.recordAttempt(server.isReachable);
    },
  );
  return { connectivity, server, changes };
}

it('stays online when one request times out and the server answers the probe', async () => {
  const { connectivity, changes } = startMonitoring({});

  connectivity.recordAttempt(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(changes).toEqual([]);
});

it('goes offline when the probe fails too', async () => {
  const { connectivity, changes } = startMonitoring({
    isServerReachable: false,
  });

  connectivity.recordAttempt(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(changes).toEqual([false]);
});

it('stays online when another request succeeds during a failing probe', async () => {
  const { connectivity, changes } = startMonitoring({
    isServerReachable: false,
  });

  connectivity.recordAttempt(false);
  connectivity.recordAttempt(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(changes).toEqual([]);
});

it('sends one probe for requests that fail together', async () => {
  const { connectivity, server } = startMonitoring({});

  connectivity.recordAttempt(false);
  connectivity.recordAttempt(false);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.probeCount).toBe(1);
});

it('returns online within 5 s once the server answers', async () => {
  const { connectivity, server, changes } = startMonitoring({
    isServerReachable: false,
  });
  connectivity.recordAttempt(false);
  await jest.advanceTimersByTimeAsync(1000);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(5000);

  expect(changes).toEqual([false, true]);
});

it('sends no probe while the phone has no network', async () => {
  const { server } = startMonitoring({ hasNetwork: false });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.probeCount).toBe(0);
});
