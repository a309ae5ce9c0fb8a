import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {forgetFiles, handOverFile} from '.';

const copyOf = (name: string) => new File(new Directory(Paths.cache, 'outbox'), name);

test('a file goes to the share sheet, and its copy lasts until the next one or sign-out', async () => {
  forgetFiles();
  await handOverFile({name: 'date.ics', mediaType: 'text/calendar', content: 'first'});
  await handOverFile({name: 'date.ics', mediaType: 'text/calendar', content: 'second'});
  expect(await copyOf('date.ics').text()).toBe('second');
  expect(shareAsync).toHaveBeenLastCalledWith(copyOf('date.ics').uri, {mimeType: 'text/calendar'});

  await handOverFile({name: 'data.zip', mediaType: 'application/zip', content: new ArrayBuffer(4)});
  expect([copyOf('date.ics').exists, copyOf('data.zip').exists]).toEqual([false, true]);

  forgetFiles();
  expect(copyOf('data.zip').exists).toBe(false);
});
