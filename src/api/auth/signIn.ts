import { useAuthenticator } from '../../auth/session';
import {
  completeSignIn,
  resendCode,
  startSignIn,
  type Credentials,
} from '../../http/generated';
import { usePlatform } from '../../platform/services';

interface SignInSteps {
  /** Resolves with the id of the challenge whose code was mailed. */
  submitCredentials(credentials: Credentials): Promise<string>;
  submitCode(challengeId: string, code: string): Promise<void>;
  requestNewCode(challengeId: string): Promise<void>;
}

export function useSignIn(): SignInSteps {
  const authenticator = useAuthenticator();
  const { deviceInfo } = usePlatform();
  const client = authenticator.publicClient;
  return {
    submitCredentials: async body =>
      (await startSignIn({ client, body })).data.challengeId,
    async submitCode(challengeId, code) {
      const body = {
        challengeId,
        code,
        deviceLabel: await deviceInfo.getLabel(),
        platform: deviceInfo.getPlatform(),
      };
      await authenticator.startSession(
        (
          await completeSignIn({ client, body })
        ).data,
      );
    },
    async requestNewCode(challengeId) {
      await resendCode({ client, body: { challengeId } });
    },
  };
}
