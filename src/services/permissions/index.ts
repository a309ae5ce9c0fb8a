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

/** Android rejects a request while the app has no screen in front, and iOS one that it cannot make. */
function accessFrom(status: Promise<PermissionStatus>): Promise<Access> {
  return status.then(
    known => ACCESS[known],
    () => 'unavailable',
  );
}

function locationPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
}

export async function checkLocationAccess(): Promise<Access> {
  return accessFrom(check(locationPermission()));
}

export async function requestLocationAccess(): Promise<Access> {
  return accessFrom(request(locationPermission()));
}

export async function requestCameraAccess(): Promise<Access> {
  // Android hands over to the camera app, which holds its own permission.
  if (Platform.OS !== 'ios') return 'granted';
  return accessFrom(request(PERMISSIONS.IOS.CAMERA));
}

export async function checkNotificationAccess(): Promise<Access> {
  return accessFrom(checkNotifications().then(({status}) => status));
}

export async function requestNotificationAccess(): Promise<Access> {
  return accessFrom(requestNotifications(['alert', 'sound']).then(({status}) => status));
}
