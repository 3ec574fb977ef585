import * as sdk from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

function createReporter({ isLinked }: { isLinked: boolean }) {
  jest.clearAllMocks();
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockReturnValueOnce(isLinked ? {} : null);
  return createCrashReporter();
}

it('does not start the SDK when Firebase is not linked', () => {
  createReporter({ isLinked: false }).recordError(new Error('HTTP 500'));

  expect(sdk.getCrashlytics).not.toHaveBeenCalled();
});

it('records an error', () => {
  const error = new Error('HTTP 500');

  createReporter({ isLinked: true }).recordError(error);

  expect(sdk.recordError).toHaveBeenCalledWith('instance', error);
});

it('clears the user id with an empty string', () => {
  createReporter({ isLinked: true }).setUserId(null);

  expect(sdk.setUserId).toHaveBeenCalledWith('instance', '');
});
