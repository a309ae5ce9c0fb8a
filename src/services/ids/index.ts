import {uuid} from 'expo-modules-core';

/** A random UUID, such as the `clientId` that makes a retried request take effect once. */
export function randomId(): string {
  return uuid.v4();
}
