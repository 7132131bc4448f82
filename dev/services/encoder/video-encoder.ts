import { createInterface } from 'node:readline';
import type { VideoPlan } from '@pare/contracts';
import { runProgram } from '../tools/run-program';
import type { EncodeTask } from './encode-task';
import { buildVideoArguments, getOutputDurationSec } from './video-arguments';

const PROGRESS_OPTIONS = ['-progress', 'pipe:1', '-stats_period', '0.2'];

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
}
