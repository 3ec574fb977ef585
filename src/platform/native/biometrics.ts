import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';

// The library offers the device passcode on iOS and on Android 11+.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

export const biometrics: Biometrics = {
  isAvailable: async () => (await sensor.isSensorAvailable()).available,

  async authenticate({ message, cancelLabel, passcodeLabel }) {
    try {
      const { success } = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // It rejects on a lockout, and when the system dismisses the prompt.
      return 'failed';
    }
  },
};
