import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** The API on the machine that serves the JavaScript bundle. */
export function getDevelopmentApiUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const host = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1];
  if (!host) {
    throw new Error(
      `FIXLANE_API_URL is unset and the bundle is not from Metro: ${scriptURL}`,
    );
  }
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}
