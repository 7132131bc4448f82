import { importSamples } from '../../server/sample-library';
import type { Preview } from '../launch-preview';
import { tourAbout } from './about';
import { tourCompare } from './compare';
import { tourEmptyTabs, tourGate } from './first-run';
import { tourFreeSpace } from './free-space';
import { tourLibrary } from './library';
import { tourCompressSettings, tourFullPhone, tourQueue } from './queue';
import { tourReview } from './review';
import { SAMPLE_ITEMS, type TourContext } from './tour-context';

/** Walks through every screen and state once, for screenshots and accessibility audits. */
export async function tourApp(
  preview: Preview,
  visitState: TourContext['visitState'],
): Promise<void> {
  const context = { ...preview, items: SAMPLE_ITEMS, visitState };
  await tourGate(context);
  await tourEmptyTabs(context);
  await importSamples(preview.sandbox);
  await tourLibrary(context);
  await tourCompressSettings(context);
  await tourQueue(context);
  await tourCompare(context);
  await tourFullPhone(context);
  await tourFreeSpace(context);
  await tourAbout(context);
  await tourReview(context);
}
