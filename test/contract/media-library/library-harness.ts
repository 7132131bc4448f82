import type { SaveAssetRequest, WritableAttributes } from '@pare/contracts';
import { type Harness, type HarnessFactory, openFixture } from '../harness';

export type LibraryHarnessFactory = HarnessFactory<
  | 'library'
  | 'files'
  | 'addAsset'
  | 'trashAsset'
  | 'setAccess'
  | 'setAccessAnswer'
  | 'setDeletionAnswer'
>;

export const ATTRIBUTES = {
  capturedAtMs: Date.UTC(2019, 4, 4, 14),
  location: { latitude: -33.86, longitude: -70.65, altitudeMeters: null },
  isFavorite: true,
  albumIds: [],
} satisfies WritableAttributes;

/** Adds a photo to the library, and copies its file into the work directory. */
export async function createSaveRequest(
  harness: Pick<Harness, 'library' | 'files' | 'addAsset'>,
): Promise<SaveAssetRequest> {
  const { files } = harness;
  const uri = await openFixture(harness, { kind: 'photo' });
  await files.write('output.jpg', await files.read(uri, 0, await files.getSize(uri)));
  return {
    workPath: 'output.jpg',
    fileName: 'IMG_0001-k3x9q2.jpg',
    mediaType: 'image',
    appAlbumId: null,
    attributes: ATTRIBUTES,
  };
}

export async function setUpSave(createHarness: LibraryHarnessFactory) {
  const harness = await createHarness();
  return { ...harness, request: await createSaveRequest(harness) };
}
