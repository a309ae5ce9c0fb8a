import Geolocation from '@react-native-community/geolocation';
import {checkLocationAccess, requestLocationAccess} from '../permissions';
import {failedWith, foundAt, POSITION_OPTIONS} from './position';
import type {LocationService} from './types';

export const locate: LocationService['locate'] = async () => {
  const access = await requestLocationAccess();
  if (access !== 'granted') return {status: access === 'unavailable' ? 'unavailable' : 'denied'};

  // Left to itself, the library would also ask Android for the precise location, and switch on
  // background updates on iOS.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(foundAt(position)),
      error => resolve(failedWith(error)),
      POSITION_OPTIONS,
    );
  });
};

export const isLocationDenied: LocationService['isLocationDenied'] = async () =>
  (await checkLocationAccess()) === 'denied';
