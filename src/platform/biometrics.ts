export type BiometricResult = 'success' | 'cancelled' | 'failed';

export interface BiometricPrompt {
  message: string;
  /** Android's button. */
  cancelLabel: string;
  /** iOS's button for the device passcode. */
  passcodeLabel: string;
}

/** The app switcher needs no call: the native projects always hide the app's content there. */
export interface Biometrics {
  /** True if the phone has an enrolled face or fingerprint, or a passcode. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows the system's prompt, with the device passcode as its fallback. Never rejects. While the
   * prompt is open, `AppState` is `inactive` on iOS and may be `background` on Android.
   */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}
