export interface DeviceInfo {
  /** What the device list shows, such as "Pixel 9". */
  getLabel(): Promise<string>;
  getPlatform(): string;
  getAppVersion(): string;
}
