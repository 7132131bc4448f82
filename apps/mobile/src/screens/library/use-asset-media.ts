import { type Decoder, type ErrorCode, getErrorCode } from '@pare/contracts';
import { useEffect, useState } from 'react';
import { getRuntime } from '../../stores/engine-store';

/** Sharp on a phone or a tablet when the whole picture is shown. */
const FITTED_MAX_SIZE = { width: 2400, height: 2400 };
/** Every pixel of a 12 MP photo, in about 50 MB of memory. */
const DETAIL_MAX_SIZE = { width: 4096, height: 4096 };

interface MediaRequest {
  assetId: string;
  /** `poster` is a video's first frame, and `detail` a photo to zoom into. */
  type: 'photo' | 'detail' | 'poster' | 'clip';
  durationSec: number;
  allowDownload: boolean;
}

interface AssetMedia {
  uri: string | null;
  downloadProgress: number;
  error: ErrorCode | null;
}

function decodeMedia(
  decoder: Decoder,
  uri: string,
  { type, durationSec }: MediaRequest,
): Promise<{ uri: string }> {
  return type === 'clip'
    ? decoder.openClip(uri, { startSec: 0, durationSec })
    : decoder.renderStill({
        uri,
        timeSec: type === 'poster' ? 0 : null,
        region: null,
        maxSize: type === 'detail' ? DETAIL_MAX_SIZE : FITTED_MAX_SIZE,
      });
}

/** Keeps the file and its decoded form until `signal` aborts. */
async function holdMedia(
  request: MediaRequest,
  signal: AbortSignal,
  onChange: (change: Partial<AssetMedia>) => void,
): Promise<void> {
  const { engine, services } = getRuntime();
  const file = await engine.openAsset(request.assetId, {
    allowDownload: request.allowDownload,
    signal,
    onProgress: (downloadProgress) => onChange({ downloadProgress }),
  });
  try {
    const { uri } = await decodeMedia(services.decoder, file.uri, request);
    if (!signal.aborted) {
      onChange({ uri });
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    }
    await services.decoder.release(uri);
  } finally {
    await file.close();
  }
}

/** The state is not reset for another request, so key the calling component by the request. */
export function useAssetMedia({
  assetId,
  type,
  durationSec,
  allowDownload,
}: MediaRequest): AssetMedia {
  const [media, setMedia] = useState<AssetMedia>({ uri: null, downloadProgress: 0, error: null });
  useEffect(() => {
    const controller = new AbortController();
    function changeMedia(change: Partial<AssetMedia>): void {
      if (!controller.signal.aborted) {
        setMedia((current) => ({ ...current, ...change }));
      }
    }
    holdMedia({ assetId, type, durationSec, allowDownload }, controller.signal, changeMedia).catch(
      (error: unknown) => changeMedia({ error: getErrorCode(error) }),
    );
    return () => controller.abort();
  }, [allowDownload, assetId, durationSec, type]);
  return media;
}
