import {act} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, type AppStateStatus} from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  listeners.add(listener);
  return {remove: () => void listeners.delete(listener)} as ReturnType<
    typeof AppState.addEventListener
  >;
});

/** Runs what the phone does to the app, and lets the app's answers arrive. */
export async function happen(event: () => unknown = () => undefined): Promise<void> {
  await act(async () => void (await event()));
  await act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
}

export async function leaveAndReturn(): Promise<void> {
  for (const currentState of ['background', 'active'] as const) {
    Object.assign(AppState, {currentState});
    await happen(() => listeners.forEach(listener => listener(currentState)));
  }
}

export function pressAndroidBack(): Promise<void> {
  return happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
