export type Unsubscribe = () => void;

export interface Subscribable<Event = void> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export interface Emitter<Event = void> extends Subscribable<Event> {
  emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}
