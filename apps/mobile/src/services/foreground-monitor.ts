import { createEmitter, type Subscribable } from '@pare/contracts';
import type { NativeLibraries } from './native-libraries';

/** Notifies when `isForeground` changes, and when the user returns from a system prompt. */
export interface ForegroundMonitor extends Subscribable {
  isForeground(): boolean;
}

export function createForegroundMonitor({ appState, media }: NativeLibraries): ForegroundMonitor {
  const changes = createEmitter();
  let isForeground = true;

  // On Android, `AppState` reports `background` behind a prompt or the share sheet too, and then
  // reports nothing when the user leaves the app from there.
  void media.environment.observeForeground((nextIsForeground) => {
    if (nextIsForeground === isForeground) return;
    isForeground = nextIsForeground;
    changes.emit();
  });
  appState.addEventListener('change', (state) => {
    if (state === 'active') changes.emit();
  });

  return { subscribe: changes.subscribe, isForeground: () => isForeground };
}
