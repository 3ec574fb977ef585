import { useSyncExternalStore } from 'react';

/** A value that lives outside React and notifies subscribers when it is replaced. */
export class Observable<Value> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.listeners.forEach(listener => listener());
    }
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
