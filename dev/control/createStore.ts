/** A value that `useSyncExternalStore` can observe. */
export function createStore<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(newValue: Value) {
      value = newValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
