import {
  type EncodeRequest,
  type LosslessPngPlan,
  PareError,
  type Plan,
  type RunContext,
  type Services,
  throwIfCancelled,
} from '@pare/contracts';
import { optimizePng } from '@pare/formats';

import type { ProgressListener } from './progress';

export interface EncodedFile {
  plan: Plan;
  workPath: string;
  uri: string;
  bytes: number;
}

/** Carries out any number of plans on one source, and owns the files that they write. */
export interface PlanRunner {
  runPlan(plan: Plan, onProgress?: ProgressListener): Promise<EncodedFile>;
  /** Removes every file written so far, partial ones included, except `keptFile`. */
  removeFiles(keptFile?: EncodedFile): Promise<void>;
}

function getExtension(plan: Plan): string {
  if (plan.type === 'photo') {
    return plan.format === 'jpeg' ? 'jpg' : 'heic';
  }
  return plan.type === 'video' ? plan.container : 'png';
}

export function createPlanRunner(
  { encoder, files }: Pick<Services, 'encoder' | 'files'>,
  sourceUri: string,
  { runId, signal }: Pick<RunContext, 'runId' | 'signal'>,
): PlanRunner {
  const workPaths = new Set<string>();
  let runCount = 0;

  async function writeLosslessPng(
    plan: LosslessPngPlan,
    workPath: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    const sourceBytes = await files.read(sourceUri, 0, plan.source.bytes);
    const options = { zlib: files, exif: plan.exif, signal, onProgress };
    await files.write(workPath, await optimizePng(sourceBytes, options));
  }

  async function runEncoder(
    request: EncodeRequest,
    expectedUri: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    const cancelRun = (): void => void encoder.cancel(request.runId);
    const unsubscribe = encoder.subscribe((event) => {
      if (event.runId === request.runId) onProgress(event.progress);
    });
    signal.addEventListener('abort', cancelRun);
    try {
      const result = await encoder.start(request);
      // Some encoders answer with their input when they cannot shrink it. Taking that for the
      // output would later move or remove the original.
      if (result.uri !== expectedUri) {
        throw new PareError('encode-failed', 'The encoder returned a uri other than outputPath');
      }
    } finally {
      signal.removeEventListener('abort', cancelRun);
      unsubscribe();
    }
  }

  return {
    async runPlan(plan, onProgress = () => {}) {
      runCount += 1;
      const encoderRunId = `${runId}-${runCount}`;
      const workPath = `${encoderRunId}.${getExtension(plan)}`;
      const uri = await files.resolveUri(workPath);
      throwIfCancelled(signal);
      workPaths.add(workPath);
      if (plan.type === 'png') {
        await writeLosslessPng(plan, workPath, onProgress);
      } else {
        await runEncoder(
          { runId: encoderRunId, sourceUri, outputPath: workPath, plan },
          uri,
          onProgress,
        );
      }
      throwIfCancelled(signal);
      return { plan, workPath, uri, bytes: await files.getSize(uri) };
    },

    async removeFiles(keptFile) {
      for (const workPath of [...workPaths]) {
        if (workPath !== keptFile?.workPath) {
          await files.remove(workPath);
          workPaths.delete(workPath);
        }
      }
    },
  };
}
