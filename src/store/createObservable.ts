export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  /** Calls `listener` after each `setValue`. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
