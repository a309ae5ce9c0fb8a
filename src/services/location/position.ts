import type {LocateResult} from './types';

export const POSITION_OPTIONS = {enableHighAccuracy: false, timeout: 15_000, maximumAge: 600_000};

/** Rounded to about a kilometre: a search needs no more, so no more leaves the device. */
export function foundAt({coords}: {coords: {latitude: number; longitude: number}}): LocateResult {
  const round = (degrees: number) => Math.round(degrees * 100) / 100;
  return {status: 'found', lat: round(coords.latitude), lng: round(coords.longitude)};
}

export function failedWith(error: {code: number; PERMISSION_DENIED: number}): LocateResult {
  return {status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'};
}
