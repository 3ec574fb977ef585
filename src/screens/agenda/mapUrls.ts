import { Platform } from 'react-native';

/** Each URL opens the phone's own maps app. */
export function createDirectionsUrl(address: string): string {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}

export function createPositionUrl(latitude: number, longitude: number): string {
  const position = `${latitude},${longitude}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${position}`
    : `geo:${position}?q=${position}`;
}
