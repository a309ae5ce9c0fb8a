import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

// Only the phone twins of other services import this: a browser asks by itself.

/** `denied` can only be undone in the system's settings. */
export type Access = 'granted' | 'askable' | 'denied' | 'unavailable';

const ACCESS: Record<PermissionStatus, Access> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function locationPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
}

export async function checkLocationAccess(): Promise<Access> {
  return ACCESS[await check(locationPermission())];
}

export async function requestLocationAccess(): Promise<Access> {
  return ACCESS[await request(locationPermission())];
}

export async function requestCameraAccess(): Promise<Access> {
  // Android hands over to the camera app, which holds its own permission.
  if (Platform.OS !== 'ios') return 'granted';
  return ACCESS[await request(PERMISSIONS.IOS.CAMERA)];
}

export async function checkNotificationAccess(): Promise<Access> {
  return ACCESS[(await checkNotifications()).status];
}

export async function requestNotificationAccess(): Promise<Access> {
  return ACCESS[(await requestNotifications(['alert', 'sound'])).status];
}
