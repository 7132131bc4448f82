export type Unsubscribe = () => void;

export interface Subscribable<Event = void> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

/** The part of `AbortSignal` that both Hermes and Node implement. */
export interface CancellationSignal {
  readonly aborted: boolean;
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}
