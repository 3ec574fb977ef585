import type { Page } from '@playwright/test';
import { getDemoLogin } from '../support/company';
import { test } from '../support/test';

const READ_URL = /\/api\/(quotes|reports|goals|finance)/;

/** Answers the reads of the captured screens with `status`; without one they stay pending. */
async function interceptReads(page: Page, status?: number): Promise<void> {
  await page.route(READ_URL, route =>
    status === undefined
      ? undefined
      : route.fulfill({
          status,
          contentType: 'application/problem+json',
          json: {
            status,
            code: status === 403 ? 'not_permitted' : 'internal_error',
          },
        }),
  );
}

for (const { state, status, text } of [
  { state: 'loading', status: undefined, text: undefined },
  { state: 'error', status: 500, text: 'Try again' },
  { state: 'not-permitted', status: 403, text: 'Not permitted' },
]) {
  test(`a list, a calendar and a report: ${state}`, async ({ phone, page }) => {
    async function captureState(screenName: string): Promise<void> {
      if (text) {
        await phone.getText(text).waitFor();
      }
      await phone.captureScreen(`state-${state}-${screenName}`, {
        isLoading: !text,
      });
      await phone.tap('Back');
    }

    await interceptReads(page, status);
    await phone.signIn(getDemoLogin('marta'));
    await phone.openModule('Quotes');
    await captureState('list');
    await phone.openModule('Finance');
    await captureState('calendar');
    await phone.openModule('Goals and reports');
    await captureState('report');
  });
}

test('offline, with and without saved data', async ({ phone }) => {
  await phone.signIn(getDemoLogin('marta'));
  await phone.getText('Needs attention').waitFor();
  await phone.setSwitches({ isOffline: true });
  await phone.captureScreen('state-offline-home');
  await phone.openModule('Sales');
  await phone.captureScreen('state-offline-list');
});
