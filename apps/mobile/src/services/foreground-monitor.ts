import { createEmitter, type Subscribable } from '@pare/contracts';
import type { NativeLibraries } from './native-libraries';

/** Notifies after each change of the app's state, also one that leaves `isForeground` as it is. */
export interface ForegroundMonitor extends Subscribable {
  isForeground(): boolean;
  /** Wraps a call that shows a system prompt. */
  showPrompt<Answer>(prompt: () => Promise<Answer>): Promise<Answer>;
}

export function createForegroundMonitor({
  appState,
  platform,
}: NativeLibraries): ForegroundMonitor {
  const changes = createEmitter();
  let isForeground = appState.currentState !== 'background';
  let openPromptCount = 0;

  appState.addEventListener('change', (state) => {
    // Behind a prompt, iOS reports `inactive`. Android pauses the activity, which is `background`.
    const isBehindPrompt = platform.os === 'android' && openPromptCount > 0;
    isForeground = state !== 'background' || isBehindPrompt;
    changes.emit();
  });

  return {
    subscribe: changes.subscribe,
    isForeground: () => isForeground,
    async showPrompt(prompt) {
      openPromptCount++;
      try {
        return await prompt();
      } finally {
        openPromptCount--;
      }
    },
  };
}
