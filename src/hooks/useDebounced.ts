import debounce from 'lodash/debounce';
import {useEffect, useMemo, useState} from 'react';

/** The value as it was when it last stood still for a moment. */
export function useDebounced<Value>(value: Value, waitMs = 300): Value {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);
  useEffect(() => {
    if (value === settled) return;
    settle(value);
    return settle.cancel;
  }, [value, settled, settle]);
  return settled;
}
