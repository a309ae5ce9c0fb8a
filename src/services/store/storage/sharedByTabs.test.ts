import {sharedByTabs} from './sharedByTabs';

const shelf = (states: Record<string, object>) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(states).map(([name, state]) => [name, JSON.stringify({version: 1, state})]),
    ),
  );

function openBrowser(earlier = new Map<string, string>()) {
  const disk = new Map<string, string>();
  const local = {
    getItem: (key: string) => disk.get(key) ?? null,
    setItem: (key: string, value: string) => void disk.set(key, value),
    removeItem: (key: string) => void disk.delete(key),
  };
  const database = {
    getItem: (key: string) => Promise.resolve(earlier.get(key) ?? null),
    setItem: (key: string, value: string) => Promise.resolve(void earlier.set(key, value)),
    removeItem: (key: string) => Promise.resolve(void earlier.delete(key)),
  };
  return {disk, openTab: () => sharedByTabs(local, database)};
}

test('each tab writes its own changes at once, and leaves those of the other', async () => {
  const {disk, openTab} = openBrowser();
  disk.set('account', shelf({writing: {drafts: {old: 'Sent later'}}}));
  const [first, second] = [openTab(), openTab()];
  await Promise.all([first.getItem('account'), second.getItem('account')]);

  void first.setItem('account', shelf({writing: {drafts: {jan: 'One'}}, wizard: {step: 2}}));
  void second.setItem('account', shelf({writing: {drafts: {old: 'Sent later', ewa: 'Two'}}}));

  expect(disk.get('account')).toBe(
    shelf({writing: {drafts: {ewa: 'Two', jan: 'One'}}, wizard: {step: 2}}),
  );
});

test('what an earlier release stored opens, and signing out leaves none of it', async () => {
  const drafts = shelf({writing: {drafts: {jan: 'One'}}});
  const earlier = new Map([['account', drafts]]);
  const {disk, openTab} = openBrowser(earlier);

  expect(await openTab().getItem('account')).toBe(drafts);
  expect(await openTab().getItem('account')).toBe(drafts);

  await openTab().removeItem('account');
  expect([disk.size, earlier.size]).toEqual([0, 0]);
});
