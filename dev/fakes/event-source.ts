import type { Unsubscribe } from "@/types/adapters/device";

interface EventSource<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

/** With `isBuffered`, events emitted while nothing listens go to the next subscriber, as at a cold start. */
export function createEventSource<Value = void>({ isBuffered = false } = {}): EventSource<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      for (const value of bufferedValues.splice(0)) listener(value);
      return () => void listeners.delete(listener);
    },
    emit: (value) => {
      if (isBuffered && listeners.size === 0) bufferedValues.push(value);
      for (const listener of [...listeners]) listener(value);
    },
  };
}
