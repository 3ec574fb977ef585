import { ApiError, getProblem } from '../http/ApiError';
import type { AccessTokenSource, ApiClient } from '../http/apiClient';
import { refreshTokens } from '../http/generated';

interface TokenManagerOptions {
  publicClient: ApiClient;
  refreshToken: string;
  accessToken?: string;
  onRotate(refreshToken: string): Promise<void>;
  onRevoke(): void;
}

/** The tokens of one sign-in. It runs one refresh at a time. */
export class TokenManager implements AccessTokenSource {
  private readonly options: TokenManagerOptions;
  private refreshToken: string;
  private accessToken: string | undefined;
  private runningRefresh: Promise<string> | undefined;

  constructor(options: TokenManagerOptions) {
    this.options = options;
    this.refreshToken = options.refreshToken;
    this.accessToken = options.accessToken;
  }

  async getAccessToken(): Promise<string> {
    if (this.accessToken) {
      return this.accessToken;
    }
    this.runningRefresh ??= this.refreshAccessToken().finally(() => {
      this.runningRefresh = undefined;
    });
    return this.runningRefresh;
  }

  /** Ignores a `token` that a refresh has already replaced. */
  discardAccessToken(token: string): void {
    if (token === this.accessToken) {
      this.accessToken = undefined;
    }
  }

  private async refreshAccessToken(): Promise<string> {
    try {
      const { data } = await refreshTokens({
        client: this.options.publicClient,
        body: { refreshToken: this.refreshToken },
      });
      // Stored before use: after a crash in between, the server accepts the old token again.
      await this.options.onRotate(data.refreshToken);
      this.refreshToken = data.refreshToken;
      this.accessToken = data.accessToken;
      return data.accessToken;
    } catch (error) {
      if (getProblem(error)?.status === 401) {
        this.options.onRevoke();
        throw error;
      }
      // The caller's own request was never sent, so it must not count as refused.
      throw new ApiError(null);
    }
  }
}
