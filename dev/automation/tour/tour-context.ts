import type { Preview } from '../launch-preview';

/** The file stems of the sample library's items that the tour uses. */
export const SAMPLE_ITEMS = {
  video: 'IMG_4102',
  photo: 'IMG_4101',
  livePhoto: 'IMG_4100',
  secondPhoto: 'IMG_4080',
  secondVideo: 'IMG_4098',
  hdrVideo: 'IMG_4081',
  raw: 'IMG_4097',
  cloudOnly: 'IMG_4078',
  png: 'IMG_4076',
};

export interface TourContext extends Preview {
  items: typeof SAMPLE_ITEMS;
  /** Called with each screen or state on display. */
  visitState(name: string): Promise<void>;
}

export async function findAssetId({ sandbox }: Preview, namePart: string): Promise<string> {
  const [assetId] = await sandbox.services.library.findAssetsByToken(namePart, null);
  return assetId;
}
