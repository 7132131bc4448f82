import {
  type DiagnosticsLog,
  type OpenAsset,
  type Services,
  throwIfCancelled,
} from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';
import { removeWorkFile } from './work-files';

interface OpenAssetDependencies {
  services: Services;
  log: DiagnosticsLog;
  createId(): string;
}

export function createOpenAsset(dependencies: OpenAssetDependencies): OpenAsset {
  const { services, log, createId } = dependencies;
  const { library } = services;

  return async (assetId, { allowDownload, signal, onProgress }) => {
    throwIfCancelled(signal);
    const runId = createId();
    const cancelOpen = (): void => {
      library.cancelOpen(runId).catch(createFailureLogger(log, 'cancel-open-failed'));
    };
    const unsubscribe = library.subscribe((event) => {
      if (event.type === 'download-progress' && event.runId === runId) onProgress?.(event.progress);
    });
    signal?.addEventListener('abort', cancelOpen);
    try {
      const downloadStem = `${runId}-source`;
      const { uri, workPath } = await library.open({ runId, assetId, downloadStem, allowDownload });
      const close = (): Promise<void> => removeWorkFile(dependencies, workPath);
      if (signal?.aborted) await close();
      throwIfCancelled(signal);
      return { uri, close };
    } finally {
      signal?.removeEventListener('abort', cancelOpen);
      unsubscribe();
    }
  };
}
