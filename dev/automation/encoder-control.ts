import {
  createEmitter,
  type EncodeRequest,
  type Encoder,
  PareError,
  type RunProgress,
} from '@pare/contracts';

const HELD_RUN_PROGRESS = 0.5;

type RunPredicate = (request: EncodeRequest) => boolean;

export interface EncoderControl {
  /** Served to the app in place of the wrapped encoder. */
  encoder: Encoder;
  getRunCount(): number;
  /** Holds the next matching run halfway until it is cancelled. Resolves when that run starts. */
  holdRun(isMatch?: RunPredicate): Promise<void>;
}

/** Lets a script act on a running job without racing the encoder. */
export function createEncoderControl(encoder: Encoder): EncoderControl {
  const events = createEmitter<RunProgress>();
  const rejectersByRunId = new Map<string, (error: Error) => void>();
  let pendingHold: { isMatch: RunPredicate; onHeld: () => void } | null = null;
  let runCount = 0;
  encoder.subscribe(events.emit);

  return {
    encoder: {
      ...encoder,
      subscribe: events.subscribe,
      start(request) {
        runCount += 1;
        if (!pendingHold?.isMatch(request)) {
          return encoder.start(request);
        }
        pendingHold.onHeld();
        pendingHold = null;
        events.emit({ runId: request.runId, progress: HELD_RUN_PROGRESS });
        return new Promise((_resolve, reject) => rejectersByRunId.set(request.runId, reject));
      },
      cancel(runId) {
        rejectersByRunId.get(runId)?.(new PareError('cancelled', 'The held run was cancelled'));
        return encoder.cancel(runId);
      },
    },
    getRunCount: () => runCount,
    holdRun: (isMatch = () => true) =>
      new Promise((resolve) => {
        pendingHold = { isMatch, onHeld: resolve };
      }),
  };
}
