import type { AxiosResponse } from 'axios';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Describes a failed request by its method, route and status alone: no id, query, header or body. */
export function createFailureReport({ config, status }: AxiosResponse): Error {
  const route = (config.url ?? '')
    .replace(/^https?:\/\/[^/]+/, '')
    .replace(/\?.*/, '')
    .replace(UUID, ':id');
  return new Error(
    `${config.method?.toUpperCase()} ${route} answered ${status}`,
  );
}
