import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue<Value>(value: Value, initialValue = value): Value {
  const [settledValue, setSettledValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue;
}
