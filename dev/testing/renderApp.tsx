import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createFakeApi, type FakeApiOptions } from '../fakes/api';
import type { FakeApi } from '../fakes/api/FakeApi';
import { createStandIns, type StandIns } from '../fakes/platform';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export interface TestApp extends StandIns {
  api: FakeApi;
}

/** Passing the result of an earlier call restarts that app. */
export function renderApp(
  app: TestApp = { ...createStandIns(), api: createFakeApi() },
): TestApp {
  // The whole app updates from its own timers and requests, which no `act` scope can contain, so
  // tests wait with `findBy*`. `render` and `fireEvent` still open their own scopes.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <App
        services={app.services}
        apiUrl="https://api.example.com"
        httpAdapter={app.api.adapter}
      />
    </SafeAreaInsetsContext>,
  );
  return app;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Signs in through the screens and picks the store. */
export async function renderSignedInApp(
  options?: FakeApiOptions,
  standIns = createStandIns(),
): Promise<TestApp> {
  const app = renderApp({ ...standIns, api: createFakeApi(options) });
  await enterText('Email', 'marta@example.com');
  await enterText('Password', 'any password');
  await pressButton('Sign in');
  await enterText('Code', '123456');
  await pressButton(/^Downtown/);
  await screen.findByRole('tab', { name: 'Home' });
  return app;
}
