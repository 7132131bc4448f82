import { createInterface } from 'node:readline';
import type { CaptureTimestamp, VideoPlan } from '@pare/contracts';
import { createMp4DatePatches } from '@pare/formats';
import { withFileSource, writeFileRange } from '../file-source';
import { runProgram } from '../tools/run-program';
import type { EncodeTask } from './encode-task';
import { buildVideoArguments, getOutputDurationSec } from './video-arguments';

const PROGRESS_OPTIONS = ['-progress', 'pipe:1', '-stats_period', '0.2'];

/** FFmpeg's `creation_time` would also be written as a tag, which readers join to the header's. */
async function writeHeaderDates(filePath: string, capturedAt: CaptureTimestamp): Promise<void> {
  const patches = await withFileSource(filePath, (file) => createMp4DatePatches(file, capturedAt));
  for (const { offset, bytes } of patches) {
    await writeFileRange(filePath, offset, bytes);
  }
}

export async function encodeVideo(plan: VideoPlan, task: EncodeTask): Promise<void> {
  const expectedFrameCount = getOutputDurationSec(plan) * plan.framesPerSec;
  const videoArguments = buildVideoArguments(plan, task.sourcePath, task.outputPath);
  await runProgram('ffmpeg', [...PROGRESS_OPTIONS, ...videoArguments], {
    signal: task.signal,
    async readOutput(stdout) {
      for await (const line of createInterface({ input: stdout })) {
        const [key, value] = line.split('=');
        if (key === 'frame') {
          task.onProgress(Math.min(1, Number(value) / expectedFrameCount));
        }
      }
    },
  });
  if (plan.metadata.capturedAt) {
    await writeHeaderDates(task.outputPath, plan.metadata.capturedAt);
  }
}
