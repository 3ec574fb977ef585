export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /** Requests the permission if needed. Resolves to null if it is denied or there is no fix in 10 s. */
  getCoordinates(): Promise<Coordinates | null>;
}
