export interface DeviceLocale {
  /** The BCP 47 tag of the system's first language, such as `en-GB`. */
  getLanguageTag(): string;
}
