import {inert} from './inert.ts';

/** What outlives the app's process. */
export interface Disk {
  values: Map<string, string | null>;
  keychain: Map<string, string>;
}

export const emptyDisk = (): Disk => ({values: new Map(), keychain: new Map()});

type Entry = {key: string; value: string | null};
type Service = {service: string};

/** AsyncStorage and the keychain. A read is answered once `ready` resolves. */
export function storageModules({values, keychain}: Disk, ready: () => Promise<void>): object {
  return {
    RNAsyncStorage: inert({
      async getValues(database: string, keys: string[]): Promise<Entry[]> {
        await ready();
        return keys.map(key => ({key, value: values.get(`${database}/${key}`) ?? null}));
      },
      async setValues(database: string, entries: Entry[]) {
        for (const {key, value} of entries) values.set(`${database}/${key}`, value);
        return entries;
      },
      async removeValues(database: string, keys: string[]) {
        for (const key of keys) values.delete(`${database}/${key}`);
      },
    }),
    RNKeychainManager: inert({
      async getGenericPasswordForOptions({service}: Service) {
        await ready();
        return keychain.has(service) && {password: keychain.get(service)};
      },
      async setGenericPasswordForOptions({service}: Service, _name: string, password: string) {
        keychain.set(service, password);
      },
      resetGenericPasswordForOptions: async ({service}: Service) => keychain.delete(service),
    }),
  };
}
