import { NativeModules } from 'react-native';

const bridge = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
// The library reads its native module when it is imported.
NativeModules.ReactNativeBiometrics = bridge;
const { biometrics }: typeof import('./biometrics') = require('./biometrics');

const PROMPT = {
  message: 'Desbloquear',
  cancelLabel: 'Cancelar',
  passcodeLabel: 'Usar código',
};

it('offers the device passcode, with the given texts', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(PROMPT)).toBe('success');
  expect(bridge.simplePrompt).toHaveBeenLastCalledWith({
    allowDeviceCredentials: true,
    promptMessage: 'Desbloquear',
    cancelButtonText: 'Cancelar',
    fallbackPromptMessage: 'Usar código',
  });
});

it('reports a cancellation', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: false });

  expect(await biometrics.authenticate(PROMPT)).toBe('cancelled');
});

it('reports a lockout as a failure', async () => {
  bridge.simplePrompt.mockRejectedValue(new Error('Too many attempts.'));

  expect(await biometrics.authenticate(PROMPT)).toBe('failed');
});

it('is unavailable when nothing is enrolled', async () => {
  bridge.isSensorAvailable.mockResolvedValue({ available: false });

  expect(await biometrics.isAvailable()).toBe(false);
});
