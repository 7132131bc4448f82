import type { Album, LibraryAccess } from '@pare/contracts';
import type { NativeLibraries } from '../native-libraries';

export async function listAlbums(
  { platform, cameraRoll, media }: NativeLibraries,
  access: LibraryAccess,
): Promise<Album[]> {
  if (access === 'limited') return [];
  const rows = await cameraRoll.getAlbums({ assetType: 'All', albumType: 'Album' });
  const albums = rows.map(({ id, title, count }) => ({ id, title, assetCount: count }));
  if (platform.os === 'android') return albums;
  // camera-roll includes shared albums.
  const userAlbumIds = new Set((await media.library.listAlbums()).map(({ albumId }) => albumId));
  return albums.filter(({ id }) => userAlbumIds.has(id));
}

export async function ensureAlbum(
  { platform, media }: NativeLibraries,
  access: LibraryAccess,
  { knownId, title }: { knownId: string | null; title: string },
): Promise<string | null> {
  if (platform.os === 'android') return media.library.createAlbum(title);
  // The album could be created but never found again, so each save would make another.
  if (access === 'limited') return null;
  const albums = await media.library.listAlbums();
  const album =
    albums.find(({ albumId }) => albumId === knownId) ??
    albums.find((candidate) => candidate.title === title);
  return album ? album.albumId : media.library.createAlbum(title);
}
