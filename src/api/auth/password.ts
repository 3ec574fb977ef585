import { useAuthenticator, useSession } from '../../auth/session';
import {
  changePassword,
  completePasswordReset,
  startPasswordReset,
  unlockWithPassword,
  type PasswordChange,
  type PasswordResetAnswer,
} from '../../http/generated';

interface PasswordReset {
  /** Resolves with the id of the challenge whose code was mailed. */
  requestCode(email: string): Promise<string>;
  submitAnswer(answer: PasswordResetAnswer): Promise<unknown>;
}

export function usePasswordReset(): PasswordReset {
  const client = useAuthenticator().publicClient;
  return {
    requestCode: async email =>
      (await startPasswordReset({ client, body: { email } })).data.challengeId,
    submitAnswer: body => completePasswordReset({ client, body }),
  };
}

export function useVerifyPassword(): (password: string) => Promise<unknown> {
  const { client } = useSession();
  return password => unlockWithPassword({ client, body: { password } });
}

export function useChangePassword(): (
  change: PasswordChange,
) => Promise<unknown> {
  const { client } = useSession();
  return body => changePassword({ client, body });
}
