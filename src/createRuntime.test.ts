import { createFakeApi } from '../dev/fakes/api';
import { buildAccount } from '../dev/fakes/api/records';
import { createStandIns } from '../dev/fakes/platform';
import { createRuntime } from './createRuntime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('clears the cache on sign-out, and keeps the queue and the drafts', async () => {
  const { services } = createStandIns();
  const { authenticator, start } = createRuntime({
    services,
    apiUrl: 'https://api.example.com',
    httpAdapter: createFakeApi().adapter,
  });
  start();
  await jest.advanceTimersByTimeAsync(0);
  await authenticator.startSession({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: buildAccount(),
  });
  for (const key of ['cache:1', 'queue:1', 'draft:1']) {
    await services.storage.setItem(key, 'value');
  }

  await authenticator.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(await services.storage.getAllKeys()).toEqual(['queue:1', 'draft:1']);
});
