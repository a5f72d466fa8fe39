import type { Unsubscribe } from '@/src/services/notifications';

interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  /** Without a listener, keeps `value` for the next one, like a tap that launches the app. */
  emitOrQueue(value: Value): void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const queuedValues: Value[] = [];

  function emit(value: Value): void {
    listeners.forEach((listener) => listener(value));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      queuedValues.splice(0).forEach(emit);
      return () => void listeners.delete(listener);
    },
    emit,
    emitOrQueue(value) {
      if (listeners.size > 0) emit(value);
      else queuedValues.push(value);
    },
  };
}
