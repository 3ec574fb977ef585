/**
 * An in-memory API for screen tests. It stores and returns records; the rules live in the server.
 */

import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import openapi from '../../../server/openapi.json';
import type * as sdk from '../../../src/http/generated/sdk.gen';
import type { Problem } from '../../../src/http/generated';

export type OperationName = keyof typeof sdk;

type Options<Name extends OperationName> = NonNullable<
  Parameters<(typeof sdk)[Name]>[0]
>;
type ResponseData<Name extends OperationName> = NonNullable<
  Awaited<ReturnType<(typeof sdk)[Name]>>['data']
>;

export interface FakeRequest<Name extends OperationName> {
  body: Options<Name>['body' & keyof Options<Name>];
  path: Record<string, string>;
  query: URLSearchParams;
}

/** Handlers by the name of the generated function. One answers a problem by throwing `FakeProblem`. */
export type FakeRoutes = {
  [Name in OperationName]?: (
    request: FakeRequest<Name>,
  ) => [ResponseData<Name>] extends [never] ? void : ResponseData<Name> | void;
};

export class FakeProblem extends Error {
  readonly problem: Problem;

  constructor(status: number, code: string, fields: Partial<Problem> = {}) {
    super(code);
    this.problem = { status, code, title: code, detail: code, ...fields };
  }
}

const OPERATIONS = Object.entries(openapi.paths)
  // A literal path such as /orders/count wins over /orders/{order_id}.
  .sort(
    ([first], [second]) => first.split('{').length - second.split('{').length,
  )
  .flatMap(([template, methods]) =>
    Object.entries<{ operationId: string }>(methods).map(
      ([method, { operationId }]) => ({
        name: operationId as OperationName,
        method,
        pattern: new RegExp(
          `^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
        ),
      }),
    ),
  );

export class FakeApi {
  readonly requests: Array<{ name: OperationName; body: unknown }> = [];
  isReachable = true;

  /** A test can replace a handler in `routes` at any time. */
  constructor(readonly routes: FakeRoutes) {}

  countRequests(name: OperationName): number {
    return this.requests.filter(request => request.name === name).length;
  }

  adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    try {
      return createResponse(
        config,
        200,
        'application/json',
        this.handleRequest(config),
      );
    } catch (error) {
      if (!(error instanceof FakeProblem)) {
        throw error;
      }
      const response = createResponse(
        config,
        error.problem.status,
        'application/problem+json',
        error.problem,
      );
      throw new AxiosError(
        error.message,
        AxiosError.ERR_BAD_REQUEST,
        config,
        undefined,
        response,
      );
    }
  };

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const { pathname, searchParams } = new URL(config.url!);
    const operation = OPERATIONS.find(
      ({ method, pattern }) =>
        method === config.method && pattern.test(pathname),
    );
    const handle =
      operation &&
      (this.routes[operation.name] as
        | ((request: object) => unknown)
        | undefined);
    if (!operation || !handle) {
      throw new Error(
        `The fake API has no route for ${config.method} ${pathname}.`,
      );
    }
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ name: operation.name, body });
    return handle({
      body,
      path: operation.pattern.exec(pathname)?.groups ?? {},
      query: searchParams,
    });
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  contentType: string,
  data: unknown,
): AxiosResponse {
  return {
    config,
    status,
    statusText: '',
    headers: { 'content-type': contentType },
    data: JSON.stringify(data),
  };
}
