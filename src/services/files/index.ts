import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import type {Files} from './types';

const outbox = () => new Directory(Paths.cache, 'outbox');

export const forgetFiles: Files['forgetFiles'] = () => {
  const folder = outbox();
  if (folder.exists) folder.delete();
};

export const handOverFile: Files['handOverFile'] = async ({name, mediaType, content}) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next one.
  forgetFiles();
  const file = new File(outbox(), name);
  file.create({intermediates: true});
  await file.write(content);
  await shareAsync(file.uri, {mimeType: mediaType});
};
