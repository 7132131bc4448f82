import { APP_ALBUM_TITLE } from '@pare/contracts';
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
