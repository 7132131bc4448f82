import { PareError } from '@pare/contracts';
import type { SystemPrompt } from '../sandbox-types';

/** Shows one prompt at a time, in the order of the requests. */
export interface PromptQueue {
  getCurrent(): SystemPrompt | null;
  /** Resolves with the answer once `applyAnswer` has run. */
  ask<Answer>(
    prompt: SystemPrompt,
    applyAnswer: (answer: Answer) => Promise<void>,
  ): Promise<Answer>;
  /** Does nothing unless the current prompt is of this type, as after a second tap. */
  answer(type: SystemPrompt['type'], answer: unknown): Promise<void>;
  /** Makes every waiting `ask` reject with `cancelled`. */
  dismissAll(): void;
}

interface PendingPrompt<Answer = unknown> {
  prompt: SystemPrompt;
  accept(answer: Answer): Promise<void>;
  reject(error: unknown): void;
}

export function createPromptQueue(onChange: () => void): PromptQueue {
  const pendingPrompts: PendingPrompt[] = [];
  return {
    getCurrent: () => pendingPrompts[0]?.prompt ?? null,
    ask<Answer>(prompt: SystemPrompt, applyAnswer: (answer: Answer) => Promise<void>) {
      return new Promise<Answer>((resolve, reject) => {
        const accept = (answer: Answer): Promise<void> =>
          applyAnswer(answer).then(() => resolve(answer), reject);
        pendingPrompts.push({ prompt, accept, reject });
        onChange();
      });
    },
    async answer(type, answer) {
      if (pendingPrompts[0]?.prompt.type === type) {
        await pendingPrompts.shift()?.accept(answer);
        onChange();
      }
    },
    dismissAll() {
      for (const pending of pendingPrompts.splice(0)) {
        pending.reject(new PareError('cancelled', 'The prompt was dismissed'));
      }
      onChange();
    },
  };
}
