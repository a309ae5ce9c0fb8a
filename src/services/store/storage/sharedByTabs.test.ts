import {sharedByTabs} from './sharedByTabs';

const shelf = (states: Record<string, object>) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(states).map(([name, state]) => [name, JSON.stringify({version: 1, state})]),
    ),
  );

test('each tab writes its own changes, and leaves those of the other', async () => {
  const disk = new Map([['account', shelf({writing: {drafts: {old: 'Sent later'}}})]]);
  const storage = {
    getItem: (key: string) => Promise.resolve(disk.get(key) ?? null),
    setItem: (key: string, value: string) => Promise.resolve(void disk.set(key, value)),
    removeItem: (key: string) => Promise.resolve(void disk.delete(key)),
  };
  const [first, second] = [
    sharedByTabs(storage, work => work()),
    sharedByTabs(storage, work => work()),
  ];
  await Promise.all([first.getItem('account'), second.getItem('account')]);

  await first.setItem('account', shelf({writing: {drafts: {jan: 'One'}}, wizard: {step: 2}}));
  await second.setItem('account', shelf({writing: {drafts: {old: 'Sent later', ewa: 'Two'}}}));

  expect(disk.get('account')).toBe(
    shelf({writing: {drafts: {ewa: 'Two', jan: 'One'}}, wizard: {step: 2}}),
  );
});
