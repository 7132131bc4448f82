import { useCallback, useState } from 'react';
import { useRetryOnReturn } from '../../../hooks/use-retry-on-return';
import { getEngine } from '../../../stores/engine-store';
import type { ComparedItem, FileLocation } from '../compared-item';
import { loadPair, type Pair, type Side, SideError } from '../sides';
import { openFile } from './resources';
import { useResource } from './use-resource';

export interface Download {
  side: Side;
  progress: number;
}

interface MediaFiles {
  /** `null` while the files open, and after a failure. */
  uris: Pair<string> | null;
  download: Download | null;
  failure: SideError | null;
  /** Closes both files, and with them all that was decoded from them. */
  reportError: (error: unknown) => void;
  retryOpen: () => void;
}

export function useMediaFiles({ originalAssetId, copyLocation }: ComparedItem): MediaFiles {
  const [download, setDownload] = useState<Download | null>(null);
  const [failure, setFailure] = useState<SideError | null>(null);
  const { type: copyType, id: copyId } = copyLocation;
  const hasFailed = failure !== null;
  const retryOpen = (): void => setFailure(null);
  useRetryOnReturn(hasFailed, retryOpen);

  const reportError = useCallback((error: unknown) => {
    const sideError = error instanceof SideError ? error : new SideError('copy', error);
    getEngine().log.recordEvent('compare-failed', { side: sideError.side, code: sideError.code });
    setDownload(null);
    setFailure((current) => current ?? sideError);
  }, []);

  const openFiles = useCallback(
    async (signal: AbortSignal) => {
      if (hasFailed) {
        return null;
      }
      const locations: Pair<FileLocation> = {
        original: { type: 'asset', id: originalAssetId },
        copy: { type: copyType, id: copyId },
      };
      return loadPair((side) =>
        openFile(locations[side], signal, (progress) => setDownload({ side, progress })),
      );
    },
    [copyId, copyType, hasFailed, originalAssetId],
  );

  const uris = useResource(openFiles, reportError);
  return { uris, download, failure, reportError, retryOpen };
}
