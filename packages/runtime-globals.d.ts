// These packages run on both Hermes and Node, so they compile without the DOM's and Node's types.
// Only globals that both runtimes provide belong here.

declare function setTimeout(callback: () => void, delayMs?: number): number;
declare function clearTimeout(timerId: number | undefined): void;
declare function queueMicrotask(callback: () => void): void;

declare const performance: { now(): number };

declare class AbortController {
  readonly signal: import('@pare/contracts').CancellationSignal;
  abort(): void;
}
