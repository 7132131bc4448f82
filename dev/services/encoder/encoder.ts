import { access, stat } from 'node:fs/promises';
import { createEmitter, PareError, type Encoder, type RunProgress } from '@pare/contracts';
import type { PhotoReader } from '../decoder/photo-reader';
import type { RunRegistry } from '../run-registry';
import type { SandboxPaths } from '../sandbox-paths';
import type { SystemModel } from '../system/system-model';
import type { MediaTools } from '../tools/media-tools';
import { describeCapabilities } from './capabilities';
import { encodePhoto } from './photo-encoder';
import { encodeVideo } from './video-encoder';

interface EncoderDependencies {
  paths: SandboxPaths;
  tools: MediaTools;
  photos: PhotoReader;
  system: SystemModel;
  runs: RunRegistry;
}

export function createEncoder({
  paths,
  tools,
  photos,
  system,
  runs,
}: EncoderDependencies): Encoder {
  const events = createEmitter<RunProgress>();
  return {
    subscribe: events.subscribe,
    getCapabilities: async () => describeCapabilities(tools),
    cancel: runs.cancel,
    async start({ runId, plan, ...request }) {
      const sourcePath = paths.resolvePath(request.sourceUri);
      const outputPath = paths.getWorkFilePath(request.outputPath);
      if (sourcePath === outputPath) {
        throw new PareError('encode-failed', 'outputPath names the same file as sourceUri');
      }
      const onProgress = (progress: number): void => events.emit({ runId, progress });

      const run = runs.start({ runId, outputPath }, async (signal) => {
        await access(sourcePath);
        const task = { sourcePath, outputPath, signal, onProgress };
        if (plan.type === 'video') {
          await encodeVideo(plan, task);
        } else {
          await encodePhoto(plan, task, { paths, photos });
        }
        system.assertFreeBytes(0);
        onProgress(1);
        return { uri: paths.toUri(outputPath), bytes: (await stat(outputPath)).size };
      });
      return run.finally(system.notifyChange);
    },
  };
}
