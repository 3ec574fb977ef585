import type { Account } from '../../../../src/http/generated';
import type { FakeRoutes } from '../FakeApi';

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

export function createAccountRoutes(account: Account): FakeRoutes {
  return {
    getHealth: () => ({ status: 'ok' }),
    startSignIn: () => ({ challengeId: 'challenge-1' }),
    resendCode: () => {},
    completeSignIn: () => ({ ...TOKENS, user: account }),
    refreshTokens: () => TOKENS,
    signOut: () => {},
    getAccount: () => account,
    unlockWithPassword: () => {},
    changePassword: () => {},
    startPasswordReset: () => ({ challengeId: 'challenge-2' }),
    completePasswordReset: () => {},
    listDevices: () => [],
    revokeDevice: () => {},
    listMembers: () => [account],
  };
}
