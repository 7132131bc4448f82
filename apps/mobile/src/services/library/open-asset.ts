import { type OpenAssetRequest, type OpenedAsset, PareError } from '@pare/contracts';
import type { CancellationToken } from '@pare/native-media';
import type { ServiceContext } from '../service-context';
import { isSlowMotion } from './asset-records';

export async function openAsset(
  { media, files, workDirectory }: ServiceContext,
  { assetId, downloadStem, allowDownload }: OpenAssetRequest,
  token: CancellationToken,
  onProgress: (progress: number) => void,
): Promise<OpenedAsset> {
  const outputStem = await workDirectory.resolvePath(downloadStem);
  const file = await media.library.openAsset(
    { assetId, outputStem, allowDownload },
    token,
    onProgress,
  );
  const workPath = file.writtenFileName ?? null;
  // A copy of the unedited file would pass verification, and deleting the asset would then lose the
  // edits. Slow motion is never copied, so its file may be opened and viewed.
  if (file.lacksEdits && !(await media.library.readAssets([assetId])).some(isSlowMotion)) {
    if (workPath !== null) await files.remove(workPath);
    throw new PareError('download-failed', 'The library has no file of the edited version');
  }
  return { uri: file.uri, workPath };
}
