import { createFakeApi } from '../../dev/fakes/api';
import { FakeProblem } from '../../dev/fakes/api/FakeApi';
import { buildAccount } from '../../dev/fakes/api/records';
import { createStandIns } from '../../dev/fakes/platform';
import { Authenticator } from './Authenticator';

/** Signs in with an access token that the API refuses until it is refreshed. */
async function signInWithExpiredToken() {
  const { storage, keychain } = createStandIns().services;
  const api = createFakeApi();
  api.routes.getAccount = () => {
    if (api.countRequests('refreshTokens') === 0) {
      throw new FakeProblem(401, 'invalid_token');
    }
    return buildAccount();
  };
  const httpOptions = {
    apiUrl: 'https://api.example.com',
    adapter: api.adapter,
    getLanguage: () => 'en',
    onAttempt() {},
  };
  const authenticator = new Authenticator(httpOptions, storage, keychain);
  await authenticator.startSession({
    accessToken: 'expired',
    refreshToken: 'first',
    user: buildAccount(),
  });
  return { api, authenticator, keychain, storage };
}

function refuseWith(status: number, code: string) {
  return () => {
    throw new FakeProblem(status, code);
  };
}

it('refreshes once when five requests get 401 together', async () => {
  const { api, authenticator } = await signInWithExpiredToken();

  await Promise.all(
    Array.from({ length: 5 }, () => authenticator.refreshAccount()),
  );

  expect(api.countRequests('refreshTokens')).toBe(1);
  expect(authenticator.state.getValue().status).toBe('signedIn');
});

it('stores the rotated refresh token in the keychain', async () => {
  const { authenticator, keychain } = await signInWithExpiredToken();

  await authenticator.refreshAccount();

  expect(await keychain.getRefreshToken()).toBe('refresh-token');
});

it('signs out when the refresh answers 401', async () => {
  const { api, authenticator } = await signInWithExpiredToken();
  api.routes.refreshTokens = refuseWith(401, 'session_revoked');

  await expect(authenticator.refreshAccount()).rejects.toThrow();

  expect(authenticator.state.getValue()).toEqual({
    status: 'signedOut',
    wasRevoked: true,
  });
});

it('stays signed in when the refresh fails for another reason', async () => {
  const { api, authenticator } = await signInWithExpiredToken();
  api.routes.refreshTokens = refuseWith(503, 'unavailable');

  await expect(authenticator.refreshAccount()).rejects.toThrow();

  expect(authenticator.state.getValue().status).toBe('signedIn');
});

it('reports a failed refresh as a connection error, which the queue retries', async () => {
  const { api, authenticator } = await signInWithExpiredToken();
  api.routes.refreshTokens = refuseWith(500, 'internal_error');

  await expect(authenticator.refreshAccount()).rejects.toMatchObject({
    problem: null,
  });
});

it('keeps no token from a refresh that ends after the sign-out', async () => {
  const { api, authenticator, keychain } = await signInWithExpiredToken();
  api.routes.refreshTokens = () => {
    authenticator.signOut();
    return { accessToken: 'late', refreshToken: 'late' };
  };

  await authenticator.refreshAccount();

  expect(await keychain.getRefreshToken()).toBeNull();
});

it('completes a sign-out when the keychain fails', async () => {
  const { authenticator, keychain } = await signInWithExpiredToken();
  keychain.clearRefreshToken = () => Promise.reject(new Error('Locked.'));

  await authenticator.signOut();
  await authenticator.restoreSession();

  expect(authenticator.state.getValue().status).toBe('signedOut');
});

it('asks for a sign-in when the stored session is unreadable', async () => {
  const { authenticator, storage } = await signInWithExpiredToken();
  await storage.setItem('session:v1', '{"account":');

  await authenticator.restoreSession();

  expect(authenticator.state.getValue().status).toBe('signedOut');
});
