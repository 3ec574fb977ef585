import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { createStandIns, type StandIns } from '.';
import { webSockets } from '../../../src/platform/sockets';
import { createBrowserControls } from './browserControls';
import { drawSamplePhoto } from './samplePhoto';
import type { StandInControls } from './StandInControls';
import { wrapWebStorage } from './syncStorage';

declare global {
  interface Window {
    /** For Playwright: `page.evaluate(() => window.standIns.setSwitches({ isOffline: true }))`. */
    standIns: StandInControls;
  }
}

export interface BrowserStandIns extends StandIns {
  httpAdapter: AxiosAdapter;
}

/** The state is in `localStorage`, so reloading the page restarts the app. */
export function createBrowserStandIns(): BrowserStandIns {
  const controls = createBrowserControls();
  window.standIns = controls;
  return {
    ...createStandIns({
      controls,
      storage: wrapWebStorage(localStorage),
      sockets: webSockets,
      createJpegUri: drawSamplePhoto,
    }),
    httpAdapter: createHttpAdapter(controls),
  };
}

function createHttpAdapter(controls: StandInControls): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');
  return async config => {
    const assertOnline = () => {
      if (controls.getSwitches().isOffline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
    };
    assertOnline();
    // Going offline during a request loses its response.
    return sendRequest(config).finally(assertOnline);
  };
}
