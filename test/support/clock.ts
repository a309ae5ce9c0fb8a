import {act} from '@testing-library/react-native';

const FRAMES_MS = 100;

/**
 * Use this in place of `jest.useRealTimers`. The store tells its readers of new answers on the next
 * frame, and if that frame is dropped with the fake clock, it never asks for another.
 */
export async function restoreClock(): Promise<void> {
  await act(() => {
    jest.advanceTimersByTime(FRAMES_MS);
    jest.useRealTimers();
  });
}
