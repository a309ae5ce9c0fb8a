import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {checkPushPermission, requestPushPermission, type PushPermission} from '../../services/push';
import {addSlice} from '../../services/store';

interface PermissionState {
  /** Null until the system has first been asked. */
  permission: PushPermission | null;
  /** A phone is invited once. After that, the way in is through Settings. */
  invited: boolean;
}

const initialState: PermissionState = {permission: null, invited: false};

export const pushState = addSlice(
  createSlice({
    name: 'push',
    initialState,
    reducers: {
      checked(state, {payload}: PayloadAction<PushPermission>) {
        // Android admits to a final refusal only when asked, and checks as `askable` afterwards.
        if (payload !== 'askable' || state.permission !== 'denied') state.permission = payload;
      },
      answered: (_, {payload}: PayloadAction<PushPermission>) => ({
        permission: payload,
        invited: true,
      }),
      invitationClosed: state => ({...state, invited: true}),
    },
  }),
  {lifetime: 'device'},
);

export function usePushPermission(): PushPermission | null {
  return pushState.useValue(state => state.permission);
}

export async function recheckPermission(): Promise<void> {
  pushState.actions.checked(await checkPushPermission());
}

export async function askPermission(): Promise<void> {
  pushState.actions.answered(await requestPushPermission());
}
