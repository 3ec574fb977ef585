/** Unhandled errors are reported without a call. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  /** Sends the error's name, message and stack, which must hold no token or client data. */
  recordError(error: Error): void;
}
