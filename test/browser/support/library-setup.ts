import { APP_ALBUM_TITLE, PareError } from '@pare/contracts';
import type { ImportOptions, Sandbox } from '../../../dev/services/sandbox-types';
import {
  createTemporaryPath,
  drawPicture,
  generatePhoto,
  generateVideo,
  type VideoOptions,
} from '../../support';

export async function addPhoto(sandbox: Sandbox, fileStem: string, options?: ImportOptions) {
  const filePath = await generatePhoto(
    createTemporaryPath(`${fileStem}.jpg`),
    drawPicture(800, 600),
  );
  return sandbox.importFile(filePath, options);
}

export async function addVideo(
  sandbox: Sandbox,
  fileStem: string,
  { isCloudOnly, ...videoOptions }: VideoOptions & ImportOptions = {},
) {
  const filePath = await generateVideo(createTemporaryPath(`${fileStem}.mp4`), videoOptions);
  return sandbox.importFile(filePath, { isCloudOnly });
}

export async function listCopyIds({ services: { library } }: Sandbox) {
  const album = (await library.listAlbums()).find(({ title }) => title === APP_ALBUM_TITLE);
  return album ? library.listAlbumAssetIds(album.id) : [];
}

export async function listTrashedIds(sandbox: Sandbox) {
  return (await sandbox.system.getState()).trash.map(({ assetId }) => assetId);
}

/** Counts the encoder's runs, and holds the one at `heldRunIndex` until it is cancelled. */
export function holdEncoderRun({ services: { encoder } }: Sandbox, heldRunIndex: number) {
  const { start, cancel } = encoder;
  const requests = [];
  let rejectHeldRun;
  encoder.start = (request) => {
    requests.push(request);
    return requests.length - 1 === heldRunIndex
      ? new Promise((_resolve, reject) => (rejectHeldRun = reject))
      : start(request);
  };
  encoder.cancel = (runId) => {
    if (runId === requests[heldRunIndex]?.runId) {
      rejectHeldRun(new PareError('cancelled', 'The held run was cancelled'));
    }
    return cancel(runId);
  };
  return { getRunCount: () => requests.length };
}
