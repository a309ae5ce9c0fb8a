import {useEffect, useEffectEvent} from 'react';

const listeners = new Set<() => void>();

export function noteSubmitAttempt(): void {
  listeners.forEach(listener => listener());
}

/** Calls the handler whenever a form is submitted, whether or not its errors have changed. */
export function useSubmitAttempt(handler: () => void): void {
  const onAttempt = useEffectEvent(handler);
  useEffect(() => {
    const listener = () => onAttempt();
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}
