import { AxiosError, type AxiosResponse } from 'axios';
import { createApiClient } from './apiClient';
import { getHealth } from './generated';

/** Sends one request, which gets an HTML page with `status`. */
async function requestPage(status: number) {
  const onAttempt = jest.fn();
  const client = createApiClient({
    apiUrl: 'https://api.example.com',
    getLanguage: () => 'en',
    onAttempt,
    async adapter(config) {
      const response: AxiosResponse = {
        config,
        status,
        statusText: '',
        headers: { 'content-type': 'text/html' },
        data: '<html></html>',
      };
      if (status >= 400) {
        throw new AxiosError('Refused', undefined, config, undefined, response);
      }
      return response;
    },
  });
  const error = await getHealth({ client }).catch(reason => reason);
  return { error, reportedResponse: onAttempt.mock.calls[0][0] };
}

it.each([200, 403, 511])(
  "treats a captive portal's %i as no response",
  async status => {
    expect(await requestPage(status)).toMatchObject({
      error: { problem: null },
      reportedResponse: undefined,
    });
  },
);

it("reports a gateway's 502 with its status", async () => {
  expect(await requestPage(502)).toMatchObject({
    error: { problem: { status: 502, code: 'gateway_error' } },
    reportedResponse: { status: 502 },
  });
});
