import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

// Where the picker writes, and under which names. Other libraries use these folders too.
const folder = () =>
  Platform.OS === 'ios'
    ? new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp')
    : Paths.cache;
const NAME = /^(rn_image_picker_lib_temp_.+|[0-9A-F-]{36}\.(jpg|png|gif))$/;

export const nameIn = (uri: string): string => uri.slice(uri.lastIndexOf('/') + 1);

/** The names of the picker's copies that are on the phone. */
export function leftFiles(): string[] {
  const entries = folder().exists ? folder().list() : [];
  return entries.map(({name}) => name).filter(name => NAME.test(name));
}

/** An update of the app moves its folders on iOS, so a copy is found again by its name. */
export function leftFileUri(name: string): string | null {
  return leftFiles().includes(name) ? new File(folder(), name).uri : null;
}

/** Only ever touches the picker's own copies, never a photo in the member's library. */
export function eraseLeftFiles(which: (name: string) => boolean): void {
  for (const name of leftFiles().filter(which)) new File(folder(), name).delete();
}
