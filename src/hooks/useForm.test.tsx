import {act, renderHook} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';
import {JAN_ID, OLA_ID, sessionOf} from '../../test/support/fixtures';
import {adoptSession, endSession} from '../services/session';
import {store} from '../services/store';
import {useForm} from './useForm';

const fresh = {startsAt: new Date('2030-01-01T18:00Z'), note: ''};
const typed = {startsAt: new Date('2030-02-02T19:00Z'), note: 'By the fountain'};
const wrapper = ({children}: {children: ReactNode}) => (
  <Provider store={store}>{children}</Provider>
);

async function openForm(userId: string) {
  await adoptSession(sessionOf(userId));
  return renderHook(() => useForm({keptAs: 'proposal', initialValues: fresh, onSubmit() {}}), {
    wrapper,
  });
}

async function typeUntilTheSessionExpires() {
  const form = await openForm(OLA_ID);
  await act(() => form.result.current.setValues(typed));
  await act(() => endSession('expired'));
  await form.unmount();
}

test('unsaved input comes back as unsaved, until the member leaves the form', async () => {
  await typeUntilTheSessionExpires();

  const resumed = await openForm(OLA_ID);
  expect(resumed.result.current).toMatchObject({values: typed, dirty: true});
  await resumed.unmount();

  expect((await openForm(OLA_ID)).result.current).toMatchObject({values: fresh, dirty: false});
});

test('another account finds none of it', async () => {
  await typeUntilTheSessionExpires();
  expect((await openForm(JAN_ID)).result.current.values).toEqual(fresh);
});
