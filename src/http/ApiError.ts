import type { Problem } from './generated';

// 401 is here because the same user can sign in again.
const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];

/** A request that failed. `problem` is null if no response arrived. */
export class ApiError extends Error {
  readonly problem: Problem | null;

  constructor(problem: Problem | null) {
    super(problem ? `HTTP ${problem.status} ${problem.code}` : 'No response');
    this.name = 'ApiError';
    this.problem = problem;
  }
}

export function getProblem(error: unknown): Problem | null {
  return error instanceof ApiError ? error.problem : null;
}

/** True for a network error or a timeout. The server may still have applied the request. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.problem === null;
}

/** True if the error says nothing about the request itself, so that a later attempt can succeed. */
export function isRetryableError(error: unknown): boolean {
  const problem = getProblem(error);
  return problem
    ? RETRYABLE_STATUSES.includes(problem.status)
    : isConnectionError(error);
}
