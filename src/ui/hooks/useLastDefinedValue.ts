import {useState} from 'react';

/**
 * Returns `value`, or its last defined value. It keeps content in place while a screen closes
 * after a deletion, or while a required input is briefly empty. `value` must be memoized.
 */
export function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
