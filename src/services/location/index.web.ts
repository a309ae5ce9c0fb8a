import {failedWith, foundAt, POSITION_OPTIONS} from './position';
import type {LocationService} from './types';

export const locate: LocationService['locate'] = () =>
  new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      position => resolve(foundAt(position)),
      error => resolve(failedWith(error)),
      POSITION_OPTIONS,
    );
  });

export const isLocationDenied: LocationService['isLocationDenied'] = async () =>
  (await navigator.permissions.query({name: 'geolocation'})).state === 'denied';
