import {
  getErrorCode,
  type PlayableClip,
  type RenderedStill,
  type StillRequest,
  type TimeRange,
} from '@pare/contracts';
import { getUnsavedCopyName } from '../../../stores/copy-name';
import { getEngine, getRuntime } from '../../../stores/engine-store';
import type { ComparedItem, FileLocation } from '../compared-item';

// Each resource here lives until its `signal` aborts. One that arrives later is released at once.

function releaseOnAbort(signal: AbortSignal, releaseResource: () => Promise<void>): void {
  const { log } = getEngine();
  function handleAbort(): void {
    releaseResource().catch((error: unknown) =>
      log.recordEvent('release-failed', { code: getErrorCode(error) }),
    );
  }
  if (signal.aborted) {
    handleAbort();
  } else {
    signal.addEventListener('abort', handleAbort);
  }
}

/** Resolves with a readable `uri`, downloading a cloud-only asset first. */
export async function openFile(
  { type, id }: FileLocation,
  signal: AbortSignal,
  onProgress?: (progress: number) => void,
): Promise<string> {
  const { engine, services } = getRuntime();
  if (type === 'work-file') {
    return services.files.resolveUri(id);
  }
  const file = await engine.openAsset(id, { allowDownload: true, signal, onProgress });
  releaseOnAbort(signal, () => file.close());
  return file.uri;
}

export async function openClip(
  uri: string,
  range: TimeRange,
  signal: AbortSignal,
): Promise<PlayableClip> {
  const { decoder } = getRuntime().services;
  const clip = await decoder.openClip(uri, range);
  releaseOnAbort(signal, () => decoder.release(clip.uri));
  return clip;
}

export async function renderStill(
  request: StillRequest,
  signal: AbortSignal,
): Promise<RenderedStill> {
  const { decoder } = getRuntime().services;
  const still = await decoder.renderStill(request);
  releaseOnAbort(signal, () => decoder.release(still.uri));
  return still;
}

export async function shareCopy({ jobId, copyLocation }: ComparedItem): Promise<void> {
  const controller = new AbortController();
  try {
    const uri = await openFile(copyLocation, controller.signal);
    await getRuntime().services.device.shareFile(uri, getUnsavedCopyName(jobId));
  } finally {
    controller.abort();
  }
}
