export type LocateResult =
  {status: 'found'; lat: number; lng: number} | {status: 'denied' | 'unavailable'};

export interface LocationService {
  /** Asks for permission when it has to. */
  locate(): Promise<LocateResult>;
  /** Never asks. Android tells only through `locate`, so there this stays false. */
  isLocationDenied(): Promise<boolean>;
}
