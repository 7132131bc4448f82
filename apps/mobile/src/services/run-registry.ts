import type { CancellationSignal } from '@pare/contracts';
import type { CancellationToken, NativeMedia } from '@pare/native-media';

/** `token` cancels a native call, and `signal` the steps around it. */
export interface Run {
  token: CancellationToken;
  signal: CancellationSignal;
}

interface RunRegistry {
  /** Registers the run synchronously, so a cancellation cannot arrive too early. */
  trackRun<Result>(runId: string, work: (run: Run) => Promise<Result>): Promise<Result>;
  cancelRun(runId: string): Promise<void>;
}

export function createRunRegistry(media: NativeMedia): RunRegistry {
  const controllers = new Map<string, AbortController>();
  return {
    trackRun(runId, work) {
      const controller = new AbortController();
      const token = media.createCancellationToken();
      controller.signal.addEventListener('abort', () => token.cancel());
      controllers.set(runId, controller);
      return work({ token, signal: controller.signal }).finally(() => controllers.delete(runId));
    },
    cancelRun: async (runId) => controllers.get(runId)?.abort(),
  };
}
