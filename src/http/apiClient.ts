import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosResponse,
} from 'axios';
import { ApiError } from './ApiError';
import type { Problem } from './generated';
import { createClient, type Client } from './generated/client';

export type ApiClient = Client;

export interface HttpOptions {
  apiUrl: string;
  /** The transport. The default is axios's own. */
  adapter?: AxiosAdapter;
  getLanguage(): string;
  /** Called after each attempt; `response` is undefined if none arrived from the API or its gateway. */
  onAttempt(response: AxiosResponse | undefined, durationMs: number): void;
}

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  discardAccessToken(token: string): void;
}

const REQUEST_TIMEOUT_MS = 15_000;
const CAPTIVE_PORTAL_STATUS = 511;
const TOKEN_PROBLEM_CODES = ['invalid_token', 'session_revoked'];

/** Creates the client for the generated functions. They reject with `ApiError`. */
export function createApiClient(
  options: HttpOptions,
  tokens?: AccessTokenSource,
): ApiClient {
  const transport = axios.getAdapter(options.adapter ?? axios.defaults.adapter);

  const sendRequest: AxiosAdapter = async config => {
    config.headers.set('Accept-Language', options.getLanguage());
    const startedAt = Date.now();
    try {
      const response = await transport(config);
      // The API never answers with a page; a captive portal does.
      if (String(response.headers['content-type']).includes('text/html')) {
        throw new axios.AxiosError('The response is not from the API.');
      }
      options.onAttempt(response, Date.now() - startedAt);
      return response;
    } catch (error) {
      if (!axios.isAxiosError(error) || axios.isCancel(error)) {
        throw error;
      }
      const { response } = error as AxiosError;
      const problem = response ? parseProblem(response) : null;
      options.onAttempt(problem ? response : undefined, Date.now() - startedAt);
      throw new ApiError(problem);
    }
  };

  const sendAuthorizedRequest: AxiosAdapter = async config => {
    if (!tokens) {
      return sendRequest(config);
    }
    const token = await tokens.getAccessToken();
    config.headers.setAuthorization(`Bearer ${token}`);
    try {
      return await sendRequest(config);
    } catch (error) {
      if (
        !(error instanceof ApiError) ||
        !TOKEN_PROBLEM_CODES.includes(error.problem?.code ?? '')
      ) {
        throw error;
      }
      tokens.discardAccessToken(token);
      config.headers.setAuthorization(
        `Bearer ${await tokens.getAccessToken()}`,
      );
      return sendRequest(config);
    }
  };

  return createClient({
    baseURL: options.apiUrl,
    throwOnError: true,
    axios: axios.create({
      adapter: sendAuthorizedRequest,
      timeout: REQUEST_TIMEOUT_MS,
    }),
  });
}

/** Returns null for a refusal by neither the API nor its gateway, such as a captive portal's. */
function parseProblem({
  status,
  headers,
  data,
}: AxiosResponse): Problem | null {
  if (String(headers['content-type']).includes('problem+json')) {
    return typeof data === 'string' ? JSON.parse(data) : data;
  }
  const isGatewayFailure = status >= 500 && status !== CAPTIVE_PORTAL_STATUS;
  if (isGatewayFailure || status === 413 || status === 429) {
    return { status, code: 'gateway_error', title: '', detail: '' };
  }
  return null;
}
