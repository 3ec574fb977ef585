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
  return { api, authenticator, keychain };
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
